CREATE TABLE `checkpoints` (
	`id` text PRIMARY KEY NOT NULL,
	`goal_id` text NOT NULL,
	`title` text NOT NULL,
	`due_date` text NOT NULL,
	`index` integer NOT NULL,
	`status` text NOT NULL,
	`completed_at` text,
	`source` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`goal_id`) REFERENCES `goals`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "checkpoints_title" CHECK(length("checkpoints"."title") between 1 and 80),
	CONSTRAINT "checkpoints_due_date" CHECK("checkpoints"."due_date" is date("checkpoints"."due_date")),
	CONSTRAINT "checkpoints_index" CHECK("checkpoints"."index" between 0 and 59),
	CONSTRAINT "checkpoints_status" CHECK("checkpoints"."status" in ('pending', 'done')),
	CONSTRAINT "checkpoints_completed_at" CHECK(("checkpoints"."status" = 'done') = ("checkpoints"."completed_at" is not null)),
	CONSTRAINT "checkpoints_source" CHECK("checkpoints"."source" in ('manual', 'generated', 'ai'))
);
--> statement-breakpoint
CREATE INDEX `checkpoints_display_order` ON `checkpoints` (`goal_id`,`due_date`,`index`);--> statement-breakpoint
CREATE INDEX `checkpoints_status_due_date` ON `checkpoints` (`status`,`due_date`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`destination` text NOT NULL,
	`start_date` text NOT NULL,
	`target_date` text NOT NULL,
	`rhythm_unit` text NOT NULL,
	`rhythm_interval` integer NOT NULL,
	`color` text NOT NULL,
	`status` text NOT NULL,
	`sort_order` integer NOT NULL,
	`reminders_enabled` integer NOT NULL,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "goals_title" CHECK(length("goals"."title") between 1 and 80),
	CONSTRAINT "goals_destination" CHECK(length("goals"."destination") <= 500),
	CONSTRAINT "goals_start_date" CHECK("goals"."start_date" is date("goals"."start_date")),
	CONSTRAINT "goals_target_date" CHECK("goals"."target_date" is date("goals"."target_date")),
	CONSTRAINT "goals_span" CHECK(julianday("goals"."target_date") - julianday("goals"."start_date") between 1 and 1000),
	CONSTRAINT "goals_rhythm_unit" CHECK("goals"."rhythm_unit" in ('week', 'month')),
	CONSTRAINT "goals_rhythm_interval" CHECK("goals"."rhythm_interval" between 1 and 4),
	CONSTRAINT "goals_color" CHECK("goals"."color" in ('gold', 'violet', 'teal', 'pink', 'blue')),
	CONSTRAINT "goals_status" CHECK("goals"."status" in ('active', 'completed', 'archived'))
);
--> statement-breakpoint
CREATE INDEX `goals_sort_order` ON `goals` (`sort_order`);--> statement-breakpoint
CREATE TABLE `journal_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`checkpoint_id` text NOT NULL,
	`entry_id` text,
	`text` text NOT NULL,
	`photo_paths` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`checkpoint_id`) REFERENCES `checkpoints`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entry_id`) REFERENCES `journal_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`checkpoint_id` text NOT NULL,
	`text` text NOT NULL,
	`collapsed` integer NOT NULL,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`checkpoint_id`) REFERENCES `checkpoints`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "journal_entries_text" CHECK(length("journal_entries"."text") <= 5000)
);
--> statement-breakpoint
CREATE INDEX `journal_entries_checkpoint` ON `journal_entries` (`checkpoint_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `journal_entries_created_at` ON `journal_entries` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `photo_stamps` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`local_uri` text NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `journal_entries`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "photo_stamps_position" CHECK("photo_stamps"."position" between 0 and 2)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photo_stamps_local_uri_unique` ON `photo_stamps` (`local_uri`);--> statement-breakpoint
CREATE UNIQUE INDEX `photo_stamps_entry_position` ON `photo_stamps` (`entry_id`,`position`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`checkpoint_id` text,
	`fire_at` text NOT NULL,
	`os_notification_id` text NOT NULL,
	FOREIGN KEY (`checkpoint_id`) REFERENCES `checkpoints`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reminders_kind" CHECK("reminders"."kind" in ('daily', 'checkpoint')),
	CONSTRAINT "reminders_checkpoint_id" CHECK(("reminders"."kind" = 'checkpoint') = ("reminders"."checkpoint_id" is not null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_os_notification_id_unique` ON `reminders` (`os_notification_id`);--> statement-breakpoint
CREATE INDEX `reminders_checkpoint` ON `reminders` (`checkpoint_id`);