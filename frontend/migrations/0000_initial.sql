CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rows` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`fields` text,
	`group_key` text,
	`sort_key` text,
	`search_text` text,
	`is_unconfirmed` integer NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE INDEX `rows_by_sort_key` ON `rows` (`entity`,`sort_key`,`id`);--> statement-breakpoint
CREATE INDEX `rows_by_group_key` ON `rows` (`entity`,`group_key`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_items` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`fields` text NOT NULL,
	`base_text` text,
	`updated_at` text NOT NULL,
	`queued_at` text NOT NULL,
	`editor_id` text,
	`is_sent` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`rejection_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_items_id_unique` ON `sync_items` (`id`);--> statement-breakpoint
CREATE INDEX `sync_items_by_entity_id` ON `sync_items` (`entity_id`);