CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`type_id` text NOT NULL,
	`purpose` text NOT NULL,
	`scheduled_date` text NOT NULL,
	`assigned_user_id` text NOT NULL,
	`assignment_id` text NOT NULL,
	`status` text NOT NULL,
	`started_at` text,
	`completed_at` text,
	`submitted_at` text,
	`score` real,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`assignments` text NOT NULL,
	`violations` text NOT NULL,
	`notes` text NOT NULL,
	`photos` text NOT NULL,
	`field_values` text NOT NULL,
	`corrections` text NOT NULL,
	`signature` text
);
--> statement-breakpoint
CREATE INDEX `inspections_site_id_index` ON `inspections` (`site_id`);--> statement-breakpoint
CREATE TABLE `library_items` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`default_severity` text NOT NULL,
	`points` integer NOT NULL,
	`cers_violation_type` text,
	`citation` text,
	`default_corrective_action` text NOT NULL,
	`inspection_type_ids` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor_id` text DEFAULT (lower(hex(randomblob(16)))) NOT NULL,
	`last_synced_at` text,
	`settings` text
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`inspection_id` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox_items` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`inspection_id` text NOT NULL,
	`edit` text NOT NULL,
	`author_id` text NOT NULL,
	`created_at` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`last_attempt_at` text,
	`error_code` text,
	`is_refused` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_items_id_unique` ON `outbox_items` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_items_inspection_id_index` ON `outbox_items` (`inspection_id`);--> statement-breakpoint
CREATE TABLE `photo_files` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`inspection_id` text NOT NULL,
	`local_uri` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_files_inspection_id_index` ON `photo_files` (`inspection_id`);--> statement-breakpoint
CREATE TABLE `recent_library_items` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`library_item_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recent_library_items_libraryItemId_unique` ON `recent_library_items` (`library_item_id`);--> statement-breakpoint
CREATE TABLE `server_copies` (
	`inspection_id` text PRIMARY KEY NOT NULL,
	`inspection` text NOT NULL,
	`is_outdated` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`business_name` text,
	`address` text NOT NULL,
	`city` text,
	`state` text,
	`postal_code` text,
	`lat` real,
	`lon` real,
	`facility_id` text,
	`cers_id` text,
	`cers_facility_type` text,
	`updated_at` text NOT NULL,
	`parcel` text,
	`owner_contact` text,
	`field_values` text NOT NULL,
	`history` text NOT NULL,
	`keep_until` text
);
