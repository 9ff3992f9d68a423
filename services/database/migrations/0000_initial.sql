CREATE TABLE `ai_results` (
	`id` text PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL,
	`kind` text NOT NULL,
	`created_at` integer NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ai_results_by_question` ON `ai_results` (`question_id`,`kind`,`created_at`);--> statement-breakpoint
CREATE TABLE `draft_strokes` (
	`question_id` text NOT NULL,
	`position` integer NOT NULL,
	`stroke` text NOT NULL,
	PRIMARY KEY(`question_id`, `position`),
	FOREIGN KEY (`question_id`) REFERENCES `drafts`(`question_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`question_id` text PRIMARY KEY NOT NULL,
	`duration_ms` integer NOT NULL,
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `review_queue` (
	`position` integer PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL,
	`origin` text NOT NULL,
	`session_id` text,
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `review_queue_by_question` ON `review_queue` (`question_id`);--> statement-breakpoint
CREATE INDEX `review_queue_by_session` ON `review_queue` (`session_id`);--> statement-breakpoint
CREATE TABLE `paper_items` (
	`paper_id` text NOT NULL,
	`question_id` text NOT NULL,
	`position` integer NOT NULL,
	`as_photo` integer DEFAULT false NOT NULL,
	`result` text,
	PRIMARY KEY(`paper_id`, `question_id`),
	FOREIGN KEY (`paper_id`) REFERENCES `papers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `paper_items_by_question` ON `paper_items` (`question_id`);--> statement-breakpoint
CREATE TABLE `papers` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`layout` text NOT NULL,
	`created_at` integer NOT NULL,
	`graded_at` integer
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`question_id` text NOT NULL,
	`role` text NOT NULL,
	`file` text NOT NULL,
	`thumbnail` text NOT NULL,
	`original` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`edits` text NOT NULL,
	PRIMARY KEY(`question_id`, `role`),
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `question_search` (
	`question_id` text PRIMARY KEY NOT NULL,
	`folded` text NOT NULL,
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `question_tags` (
	`question_id` text NOT NULL,
	`tag_key` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`question_id`, `tag_key`),
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_key`) REFERENCES `tags`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `question_tags_by_tag` ON `question_tags` (`tag_key`,`question_id`);--> statement-breakpoint
CREATE TABLE `question_texts` (
	`question_id` text PRIMARY KEY NOT NULL,
	`answer` text NOT NULL,
	`note` text NOT NULL,
	`text_source` text DEFAULT 'learner' NOT NULL,
	`explanation_source` text DEFAULT 'learner' NOT NULL,
	`needs_figure` integer DEFAULT false NOT NULL,
	`text` text NOT NULL,
	`explanation_text` text NOT NULL,
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `question_texts_missing` ON `question_texts` (`question_id`) WHERE text = '';--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`scope` text NOT NULL,
	`level` integer NOT NULL,
	`category` text NOT NULL,
	`cause` text,
	`created_at` integer NOT NULL,
	`added_on` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`source_question_id` text,
	`box` integer NOT NULL,
	`due_at` text NOT NULL,
	`review_count` integer NOT NULL,
	`wrong_streak_total` integer NOT NULL,
	`chronic` integer NOT NULL,
	`recent_results` text NOT NULL,
	`last_reviewed_on` text,
	FOREIGN KEY (`source_question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `questions_by_due` ON `questions` (`archived`,`due_at`,`created_at`,`id`,`last_reviewed_on`);--> statement-breakpoint
CREATE INDEX `questions_by_age` ON `questions` (`archived`,`created_at`,`id`,`category`,`level`);--> statement-breakpoint
CREATE INDEX `questions_by_misses` ON `questions` (`archived`,`wrong_streak_total`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `questions_by_chronic` ON `questions` (`chronic`,`archived`);--> statement-breakpoint
CREATE INDEX `questions_by_scope` ON `questions` (`scope`,`archived`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `questions_by_readiness` ON `questions` (`archived`,`scope`,`box`,`chronic`,`recent_results`);--> statement-breakpoint
CREATE INDEX `questions_by_source` ON `questions` (`source_question_id`);--> statement-breakpoint
CREATE TABLE `tags` (
	`key` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `report_counts` (
	`tag_key` text NOT NULL,
	`day` text NOT NULL,
	`total` integer NOT NULL,
	`wrong` integer NOT NULL,
	`concept` integer NOT NULL,
	`calculation` integer NOT NULL,
	`misread` integer NOT NULL,
	`time` integer NOT NULL,
	`guessed` integer NOT NULL,
	PRIMARY KEY(`tag_key`, `day`)
);
--> statement-breakpoint
CREATE TABLE `session_ink` (
	`session_id` text PRIMARY KEY NOT NULL,
	`strokes` text NOT NULL,
	`question_text` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL,
	`number` integer NOT NULL,
	`started_at` integer NOT NULL,
	`day` text NOT NULL,
	`result` text NOT NULL,
	`origin` text NOT NULL,
	`cause` text,
	`duration_ms` integer,
	`has_ink` integer NOT NULL,
	FOREIGN KEY (`question_id`) REFERENCES `questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_by_question` ON `sessions` (`question_id`,`number`);--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`day`);--> statement-breakpoint
CREATE TABLE `study_days` (
	`day` text PRIMARY KEY NOT NULL,
	`reviews` integer NOT NULL,
	`cap_used` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`notify_time` text NOT NULL,
	`notify_on` integer NOT NULL,
	`api_key_set` integer NOT NULL,
	`exam_name` text NOT NULL,
	`exam_day` text,
	`last_backup_at` integer
);
