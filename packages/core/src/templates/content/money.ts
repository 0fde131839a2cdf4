import type { GoalTemplate } from '../template';

export const MONEY_TEMPLATES: GoalTemplate[] = [
  {
    id: 'emergency-fund',
    category: 'money',
    title: 'Build a safety net',
    destination: 'Set aside one month of essential expenses, in an account of its own.',
    rhythmUnit: 'month',
    rhythmInterval: 1,
    checkpointTitles: [
      'Add up one month of essentials',
      'Open an account and automate a transfer',
      'Save 10% of your target',
      'Trim one bill and reach 25%',
      'Sell something unused and reach 40%',
      'Pass the halfway mark',
      'Review your transfer and reach 70%',
      'Reach 85% of your target',
      'Have one full month set aside',
    ],
  },
  {
    id: 'pay-off-debt',
    category: 'money',
    title: 'Pay off a debt',
    destination: 'Clear one balance for good, while keeping up the minimum payments on any others.',
    rhythmUnit: 'month',
    rhythmInterval: 1,
    checkpointTitles: [
      'List what you owe and pick one balance',
      'Set a budget and an automatic payment',
      'Pay off the first 10%',
      'Ask for a lower rate and reach 20%',
      'Cancel a subscription and reach 35%',
      'Pay off half, and celebrate for free',
      'Try a no-spend week and reach 65%',
      'Pay off three quarters',
      'Get down to the last 10%',
      'Make the final payment',
    ],
  },
];
