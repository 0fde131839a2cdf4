import type { FaultyServices } from './faulty-services';
import type { Model, ModelCheckpoint, ModelGoal } from './model';
import type { Random } from './random';
import type { DraftContext, Goal } from '../../src';

export interface OperationContext extends DraftContext {
  services: FaultyServices;
  random: Random;
  /** The operation mutates it into the expected result. */
  model: Model;
  /** Each backup made so far, with the model at that time. */
  backups: { bytes: Uint8Array; model: Model }[];
}

/** Adds a random goal and one of its checkpoints, both of which are part of `model`. */
export interface GoalContext extends OperationContext {
  goal: ModelGoal;
  checkpoint: ModelCheckpoint;
  /** The goal as a screen holds it. */
  storedGoal: Goal;
}

export interface Command {
  /** Whether the command breaks a rule, so that it must be rejected. */
  isInvalid?: boolean;
  /** Calls the use cases, and then applies the same change to the model. */
  run(): Promise<void>;
}

export type Operations<Context = OperationContext> = Record<string, (context: Context) => Command>;
