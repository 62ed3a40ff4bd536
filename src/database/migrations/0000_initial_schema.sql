CREATE TABLE `game_players` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`game_id` text NOT NULL,
	`player_id` text NOT NULL,
	`seat_index` integer NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`player_id`) REFERENCES `players`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `game_players_game_id` ON `game_players` (`game_id`,`player_id`);--> statement-breakpoint
CREATE INDEX `game_players_player_id` ON `game_players` (`player_id`,`game_id`);--> statement-breakpoint
CREATE TABLE `games` (
	`id` text PRIMARY KEY NOT NULL,
	`source_game_id` text,
	`title` text,
	`title_search_key` text NOT NULL,
	`end_condition_kind` text,
	`end_condition_value` integer,
	`status` text NOT NULL,
	`first_dealer_seat` integer NOT NULL,
	`dealer_player_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `games_created_at` ON `games` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `games_source_game_id` ON `games` (`source_game_id`);--> statement-breakpoint
CREATE TABLE `players` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`color` text NOT NULL,
	`archived` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `players_name_key_unique` ON `players` (`name_key`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `round_deltas` (
	`round_row_id` integer NOT NULL,
	`dealt_index` integer NOT NULL,
	`seat_row_id` integer NOT NULL,
	`delta` integer NOT NULL,
	PRIMARY KEY(`round_row_id`, `dealt_index`),
	FOREIGN KEY (`round_row_id`) REFERENCES `rounds`(`row_id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`seat_row_id`) REFERENCES `game_players`(`row_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `round_deltas_seat_row_id` ON `round_deltas` (`seat_row_id`,`round_row_id`,`delta`);--> statement-breakpoint
CREATE INDEX `round_deltas_delta` ON `round_deltas` (`delta`);--> statement-breakpoint
CREATE TABLE `round_drafts` (
	`game_id` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rounds` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`kind` text NOT NULL,
	`game_id` text NOT NULL,
	`round_index` integer NOT NULL,
	`id` text NOT NULL,
	`rule_set_revision_id` integer NOT NULL,
	`dealer_player_id` text,
	`dead_player_ids` text NOT NULL,
	`taker_id` text,
	`contract` text,
	`partner_id` text,
	`oudlers` integer,
	`taker_points` real,
	`point_margin` real,
	`petit_au_bout` text,
	`poignee_attack` text,
	`poignee_defense` text,
	`second_poignee` text,
	`chelem` text,
	`miseres` text NOT NULL,
	`pousse_multiplier` integer NOT NULL,
	`penalized_player_id` text,
	`penalty_amount` integer,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rounds_game_id` ON `rounds` (`game_id`,`round_index`,`created_at`,`kind`);--> statement-breakpoint
CREATE TABLE `rule_set_revisions` (
	`game_id` text NOT NULL,
	`revision_id` integer NOT NULL,
	`rules` text NOT NULL,
	PRIMARY KEY(`game_id`, `revision_id`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
