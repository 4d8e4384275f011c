CREATE TABLE `audit_log` (
	`seq` integer PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`user_id` text NOT NULL,
	`action` text NOT NULL,
	`ref_id` text,
	`summary` text NOT NULL,
	`details` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `audit_log_company` ON `audit_log` (`company_id`,`at`);--> statement-breakpoint
CREATE TABLE `changes` (
	`seq` integer PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`settled` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `changes_entity` ON `changes` (`entity_id`,`entity`,`company_id`);--> statement-breakpoint
CREATE INDEX `changes_company` ON `changes` (`company_id`,`settled`);--> statement-breakpoint
CREATE TABLE `notifications` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`ref_type` text NOT NULL,
	`ref_id` text NOT NULL,
	`search_text` text NOT NULL,
	`read` integer DEFAULT false NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notifications_id_unique` ON `notifications` (`id`);--> statement-breakpoint
CREATE INDEX `notifications_user` ON `notifications` (`user_id`,`at`);--> statement-breakpoint
CREATE INDEX `notifications_unread` ON `notifications` (`user_id`) WHERE read = 0;--> statement-breakpoint
CREATE TABLE `refused_attempts` (
	`company_id` text NOT NULL,
	`key` text NOT NULL,
	`attempt` integer NOT NULL,
	`refusal` text NOT NULL,
	PRIMARY KEY(`company_id`, `key`, `attempt`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `stored_answers` (
	`company_id` text NOT NULL,
	`key` text NOT NULL,
	`user_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`answer` text NOT NULL,
	PRIMARY KEY(`company_id`, `key`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `supplier_references` (
	`bill_id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`number` text,
	`number_key` text,
	`date` text,
	FOREIGN KEY (`bill_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `supplier_references_number` ON `supplier_references` (`company_id`,`number_key`);--> statement-breakpoint
CREATE TABLE `comments` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	`author_id` text NOT NULL,
	`body` text NOT NULL,
	`mentions` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `comments_id_unique` ON `comments` (`id`);--> statement-breakpoint
CREATE INDEX `comments_parent` ON `comments` (`parent_id`,`parent_type`,`at`);--> statement-breakpoint
CREATE TABLE `mentions` (
	`user_id` text NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `parent_type`, `parent_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `branches` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`name` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `branches_company` ON `branches` (`company_id`);--> statement-breakpoint
CREATE TABLE `companies` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`time_zone` text NOT NULL,
	`owner_id` text NOT NULL,
	`vat_registered` integer DEFAULT false NOT NULL,
	`vat_rate` integer NOT NULL,
	`prices_include_vat` integer DEFAULT false NOT NULL,
	`legal_name` text,
	`vat_number` text,
	`registration_number` text,
	`address` text,
	`e_invoicing` integer DEFAULT false NOT NULL,
	`locked_through` text,
	`created_at` text NOT NULL,
	`replica_epoch` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`branch_ids` text NOT NULL,
	`is_support_agent` integer DEFAULT false NOT NULL,
	`active` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `users_company` ON `users` (`company_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_active_email` ON `users` (`email`) WHERE active = 1;--> statement-breakpoint
CREATE TABLE `document_lines` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`document_date` text NOT NULL,
	`product_id` text NOT NULL,
	`sku` text NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`tax_category` text NOT NULL,
	`exemption_reason` text,
	`is_service` integer DEFAULT false NOT NULL,
	`qty` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`discount` integer NOT NULL,
	`net` integer NOT NULL,
	`vat` integer NOT NULL,
	`cost` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `document_lines_product` ON `document_lines` (`product_id`,`document_date`);--> statement-breakpoint
CREATE TABLE `documents` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`kind` text NOT NULL,
	`number` integer,
	`status` text NOT NULL,
	`held_for_owner` integer DEFAULT false NOT NULL,
	`party_id` text,
	`original_id` text,
	`order_id` text,
	`date` text NOT NULL,
	`at` text NOT NULL,
	`posted_late` integer DEFAULT false NOT NULL,
	`due_date` text,
	`vat_rate` integer NOT NULL,
	`prices_include_vat` integer DEFAULT false NOT NULL,
	`subtotal` integer NOT NULL,
	`vat` integer NOT NULL,
	`total` integer NOT NULL,
	`paid` integer DEFAULT 0 NOT NULL,
	`payments` text NOT NULL,
	`company` text NOT NULL,
	`party` text,
	`note` text NOT NULL,
	`created_by` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`party_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `documents_id_unique` ON `documents` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `documents_number` ON `documents` (`company_id`,`kind`,`number`);--> statement-breakpoint
CREATE UNIQUE INDEX `documents_order` ON `documents` (`order_id`) WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX `documents_date` ON `documents` (`company_id`,`kind`,`date`);--> statement-breakpoint
CREATE INDEX `documents_branch` ON `documents` (`company_id`,`kind`,`branch_id`,`date`);--> statement-breakpoint
CREATE INDEX `documents_status` ON `documents` (`company_id`,`kind`,`status`,`date`,`seq`,`branch_id`) WHERE status <> 'paid';--> statement-breakpoint
CREATE INDEX `documents_party` ON `documents` (`party_id`,`company_id`,`kind`,`date`,`seq`,`branch_id`) WHERE party_id is not null;--> statement-breakpoint
CREATE INDEX `documents_original` ON `documents` (`original_id`) WHERE original_id is not null;--> statement-breakpoint
CREATE TABLE `drawer_closings` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`expected` integer NOT NULL,
	`counted` integer NOT NULL,
	`synced_late` integer DEFAULT 0 NOT NULL,
	`day` text NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`date` text NOT NULL,
	`at` text NOT NULL,
	`created_by` text NOT NULL,
	`created_by_name` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drawer_closings_id_unique` ON `drawer_closings` (`id`);--> statement-breakpoint
CREATE INDEX `drawer_closings_at` ON `drawer_closings` (`company_id`,`at`);--> statement-breakpoint
CREATE INDEX `drawer_closings_branch` ON `drawer_closings` (`branch_id`,`at`);--> statement-breakpoint
CREATE TABLE `e_invoice_secrets` (
	`unit_id` text PRIMARY KEY NOT NULL,
	`sealed` text NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `e_invoice_units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `e_invoice_stamps` (
	`seq` integer PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`document_id` text NOT NULL,
	`counter` integer NOT NULL,
	`uuid` text NOT NULL,
	`hash` text NOT NULL,
	`previous_hash` text NOT NULL,
	`qr` text NOT NULL,
	`xml` blob NOT NULL,
	`cleared_xml` blob,
	FOREIGN KEY (`unit_id`) REFERENCES `e_invoice_units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `e_invoice_stamps_counter` ON `e_invoice_stamps` (`unit_id`,`counter`);--> statement-breakpoint
CREATE TABLE `e_invoice_units` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`retired` integer DEFAULT false NOT NULL,
	`last_counter` integer DEFAULT 0 NOT NULL,
	`last_hash` text NOT NULL,
	`certificate_ends_at` text NOT NULL,
	`credentials_refused` integer DEFAULT false NOT NULL,
	`told_standing` text,
	`told_at` text,
	`failures` integer DEFAULT 0 NOT NULL,
	`retry_at` text,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `e_invoice_units_id_unique` ON `e_invoice_units` (`id`);--> statement-breakpoint
CREATE INDEX `e_invoice_units_company` ON `e_invoice_units` (`company_id`);--> statement-breakpoint
CREATE TABLE `e_invoices` (
	`seq` integer PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`company_id` text NOT NULL,
	`date` text NOT NULL,
	`state` text NOT NULL,
	`needs_clearance` integer DEFAULT false NOT NULL,
	`messages` text NOT NULL,
	`stamp_seq` integer,
	`queued_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`warn_at` text,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stamp_seq`) REFERENCES `e_invoice_stamps`(`seq`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `e_invoices_documentId_unique` ON `e_invoices` (`document_id`);--> statement-breakpoint
CREATE INDEX `e_invoices_date` ON `e_invoices` (`company_id`,`date`);--> statement-breakpoint
CREATE INDEX `e_invoices_state` ON `e_invoices` (`company_id`,`state`,`queued_at`);--> statement-breakpoint
CREATE INDEX `e_invoices_warning` ON `e_invoices` (`company_id`,`warn_at`) WHERE warn_at is not null;--> statement-breakpoint
CREATE TABLE `events` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text,
	`title` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`attendee_ids` text NOT NULL,
	`reminder_min` integer,
	`deleted` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`created_by` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `events_id_unique` ON `events` (`id`);--> statement-breakpoint
CREATE INDEX `events_time` ON `events` (`company_id`,`start`,`end`);--> statement-breakpoint
CREATE TABLE `expense_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`file` text NOT NULL,
	`media_type` text NOT NULL,
	`created_by` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`category` text NOT NULL,
	`amount` integer NOT NULL,
	`vat` integer NOT NULL,
	`method` text NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`photo_id` text,
	`date` text NOT NULL,
	`at` text NOT NULL,
	`posted_late` integer DEFAULT false NOT NULL,
	`created_by` text NOT NULL,
	`reversed_on` text,
	`reversal_reason` text,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`photo_id`) REFERENCES `expense_photos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `expenses_id_unique` ON `expenses` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `expenses_photoId_unique` ON `expenses` (`photo_id`);--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`company_id`,`date`,`seq`,`search_text`);--> statement-breakpoint
CREATE INDEX `expenses_branch` ON `expenses` (`company_id`,`branch_id`,`date`,`seq`,`search_text`);--> statement-breakpoint
CREATE INDEX `expenses_reversed` ON `expenses` (`company_id`,`reversed_on`) WHERE reversed_on is not null;--> statement-breakpoint
CREATE TABLE `hr_actions` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`note` text NOT NULL,
	`issued_by` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`issued_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `hr_actions_id_unique` ON `hr_actions` (`id`);--> statement-breakpoint
CREATE INDEX `hr_actions_company` ON `hr_actions` (`company_id`,`at`);--> statement-breakpoint
CREATE INDEX `hr_actions_user` ON `hr_actions` (`company_id`,`user_id`,`at`);--> statement-breakpoint
CREATE TABLE `leave_requests` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`user_id` text NOT NULL,
	`from` text NOT NULL,
	`to` text NOT NULL,
	`type` text NOT NULL,
	`reason` text NOT NULL,
	`status` text NOT NULL,
	`decided_by` text,
	`at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`decided_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `leave_requests_id_unique` ON `leave_requests` (`id`);--> statement-breakpoint
CREATE INDEX `leave_requests_company` ON `leave_requests` (`company_id`,`at`);--> statement-breakpoint
CREATE INDEX `leave_requests_status` ON `leave_requests` (`company_id`,`status`,`at`);--> statement-breakpoint
CREATE INDEX `leave_requests_user` ON `leave_requests` (`company_id`,`user_id`,`at`);--> statement-breakpoint
CREATE TABLE `account_months` (
	`company_id` text NOT NULL,
	`account` text NOT NULL,
	`month` text NOT NULL,
	`branch_id` text NOT NULL,
	`source` text NOT NULL,
	`debit` integer NOT NULL,
	`credit` integer NOT NULL,
	PRIMARY KEY(`company_id`, `account`, `month`, `branch_id`, `source`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `account_totals` (
	`company_id` text NOT NULL,
	`account` text NOT NULL,
	`date` text NOT NULL,
	`branch_id` text NOT NULL,
	`source` text NOT NULL,
	`debit` integer NOT NULL,
	`credit` integer NOT NULL,
	PRIMARY KEY(`company_id`, `account`, `date`, `branch_id`, `source`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `counters` (
	`company_id` text NOT NULL,
	`series` text NOT NULL,
	`last` integer NOT NULL,
	PRIMARY KEY(`company_id`, `series`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `expense_months` (
	`company_id` text NOT NULL,
	`month` text NOT NULL,
	`branch_id` text NOT NULL,
	`category` text NOT NULL,
	`net` integer NOT NULL,
	`taxed_net` integer NOT NULL,
	PRIMARY KEY(`company_id`, `month`, `branch_id`, `category`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`seq` integer PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`date` text NOT NULL,
	`source` text NOT NULL,
	`ref_id` text NOT NULL,
	`number` integer,
	`is_reversal` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `journal_entries_date` ON `journal_entries` (`company_id`,`date`,`seq`,`branch_id`,`source`);--> statement-breakpoint
CREATE TABLE `journal_lines` (
	`seq` integer PRIMARY KEY NOT NULL,
	`entry_seq` integer NOT NULL,
	`account` text NOT NULL,
	`amount` integer NOT NULL,
	FOREIGN KEY (`entry_seq`) REFERENCES `journal_entries`(`seq`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `journal_lines_entry` ON `journal_lines` (`entry_seq`);--> statement-breakpoint
CREATE TABLE `open_totals` (
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`party_kind` text NOT NULL,
	`remaining` integer NOT NULL,
	PRIMARY KEY(`company_id`, `branch_id`, `party_kind`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `tax_totals` (
	`company_id` text NOT NULL,
	`date` text NOT NULL,
	`branch_id` text NOT NULL,
	`kind` text NOT NULL,
	`category` text NOT NULL,
	`net` integer NOT NULL,
	PRIMARY KEY(`company_id`, `date`, `branch_id`, `kind`, `category`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `message_threads` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`connection_id` text NOT NULL,
	`thread_ref` text NOT NULL,
	`customer_name` text NOT NULL,
	`phone` text,
	`search_text` text NOT NULL,
	`handled` integer DEFAULT false NOT NULL,
	`last_message_id` text NOT NULL,
	`preview` text NOT NULL,
	`last_at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`connection_id`) REFERENCES `website_connections`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `message_threads_id_unique` ON `message_threads` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `message_threads_ref` ON `message_threads` (`connection_id`,`thread_ref`);--> statement-breakpoint
CREATE INDEX `message_threads_last` ON `message_threads` (`company_id`,`last_at`);--> statement-breakpoint
CREATE INDEX `message_threads_branch` ON `message_threads` (`company_id`,`branch_id`,`last_at`);--> statement-breakpoint
CREATE INDEX `message_threads_handled` ON `message_threads` (`company_id`,`handled`,`last_at`);--> statement-breakpoint
CREATE TABLE `messages` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`connection_id` text NOT NULL,
	`thread_id` text NOT NULL,
	`from_customer` integer DEFAULT false NOT NULL,
	`external_ref` text,
	`author_id` text,
	`body` text NOT NULL,
	`at` text NOT NULL,
	`collected_at` text,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`connection_id`) REFERENCES `website_connections`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`thread_id`) REFERENCES `message_threads`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_id_unique` ON `messages` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `messages_ref` ON `messages` (`connection_id`,`external_ref`);--> statement-breakpoint
CREATE INDEX `messages_thread` ON `messages` (`thread_id`,`at`);--> statement-breakpoint
CREATE INDEX `messages_replies` ON `messages` (`connection_id`,`from_customer`);--> statement-breakpoint
CREATE TABLE `money_moves` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`kind` text NOT NULL,
	`from_account` text NOT NULL,
	`to_account` text NOT NULL,
	`amount` integer NOT NULL,
	`fee` integer NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`date` text NOT NULL,
	`created_by` text NOT NULL,
	`reversed_on` text,
	`reversal_reason` text,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `money_moves_id_unique` ON `money_moves` (`id`);--> statement-breakpoint
CREATE INDEX `money_moves_date` ON `money_moves` (`company_id`,`date`);--> statement-breakpoint
CREATE TABLE `number_gaps` (
	`company_id` text NOT NULL,
	`series` text NOT NULL,
	`first` integer NOT NULL,
	`last` integer NOT NULL,
	`restored_at` text NOT NULL,
	PRIMARY KEY(`company_id`, `series`, `first`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `orders` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`connection_id` text NOT NULL,
	`external_ref` text NOT NULL,
	`status` text NOT NULL,
	`customer_name` text NOT NULL,
	`phone` text,
	`search_text` text NOT NULL,
	`items` text NOT NULL,
	`shipping` integer NOT NULL,
	`discount` integer NOT NULL,
	`total` integer NOT NULL,
	`prices_include_vat` integer DEFAULT false NOT NULL,
	`received_at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`connection_id`) REFERENCES `website_connections`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `orders_id_unique` ON `orders` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `orders_ref` ON `orders` (`connection_id`,`external_ref`);--> statement-breakpoint
CREATE INDEX `orders_received` ON `orders` (`company_id`,`received_at`,`seq`,`search_text`);--> statement-breakpoint
CREATE INDEX `orders_branch` ON `orders` (`company_id`,`branch_id`,`received_at`);--> statement-breakpoint
CREATE INDEX `orders_status` ON `orders` (`company_id`,`status`,`received_at`);--> statement-breakpoint
CREATE TABLE `product_matches` (
	`connection_id` text NOT NULL,
	`site_key` text NOT NULL,
	`product_id` text NOT NULL,
	PRIMARY KEY(`connection_id`, `site_key`),
	FOREIGN KEY (`connection_id`) REFERENCES `website_connections`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `product_matches_product` ON `product_matches` (`product_id`);--> statement-breakpoint
CREATE TABLE `allocations` (
	`seq` integer PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`debt_id` text NOT NULL,
	`credit_id` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL,
	`open_since` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`debt_id`) REFERENCES `open_items`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`credit_id`) REFERENCES `open_items`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `allocations_date` ON `allocations` (`company_id`,`date`,`open_since`);--> statement-breakpoint
CREATE INDEX `allocations_debt` ON `allocations` (`debt_id`);--> statement-breakpoint
CREATE INDEX `allocations_credit` ON `allocations` (`credit_id`);--> statement-breakpoint
CREATE TABLE `open_items` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`party_id` text NOT NULL,
	`kind` text NOT NULL,
	`number` integer,
	`date` text NOT NULL,
	`due_date` text,
	`amount` integer NOT NULL,
	`remaining` integer NOT NULL,
	`reverses_id` text,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`party_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `open_items_id_unique` ON `open_items` (`id`);--> statement-breakpoint
CREATE INDEX `open_items_party` ON `open_items` (`party_id`,`date`,`seq`,`branch_id`);--> statement-breakpoint
CREATE INDEX `open_items_unsettled` ON `open_items` (`company_id`,`party_id`,`date`,`due_date`,`branch_id`,`remaining`) WHERE remaining <> 0;--> statement-breakpoint
CREATE TABLE `parties` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`phone` text,
	`phone_tail` text,
	`email` text,
	`tax_no` text,
	`address` text,
	`balance` integer DEFAULT 0 NOT NULL,
	`opening_balance` integer DEFAULT 0 NOT NULL,
	`opening_item_id` text,
	`archived` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `parties_id_unique` ON `parties` (`id`);--> statement-breakpoint
CREATE INDEX `parties_name` ON `parties` (`company_id`,`name`);--> statement-breakpoint
CREATE INDEX `parties_phone` ON `parties` (`company_id`,`phone_tail`);--> statement-breakpoint
CREATE TABLE `party_totals` (
	`company_id` text NOT NULL,
	`party_id` text NOT NULL,
	`date` text NOT NULL,
	`branch_id` text NOT NULL,
	`added` integer NOT NULL,
	`deducted` integer NOT NULL,
	PRIMARY KEY(`party_id`, `date`, `branch_id`),
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`party_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `product_totals` (
	`product_id` text NOT NULL,
	`step` text NOT NULL,
	`period` text NOT NULL,
	`branch_id` text NOT NULL,
	`invoiced` integer DEFAULT 0 NOT NULL,
	`sales` integer DEFAULT 0 NOT NULL,
	`sold_qty` integer DEFAULT 0 NOT NULL,
	`sold_cost` integer DEFAULT 0 NOT NULL,
	`moved_qty` integer DEFAULT 0 NOT NULL,
	`moved_value` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`product_id`, `step`, `period`, `branch_id`),
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `product_totals_qty` ON `product_totals` (`branch_id`,`period`,`sold_qty`) WHERE step = 'month';--> statement-breakpoint
CREATE INDEX `product_totals_invoiced` ON `product_totals` (`branch_id`,`period`,`invoiced`) WHERE step = 'month';--> statement-breakpoint
CREATE TABLE `products` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`sku` text NOT NULL,
	`sku_key` text NOT NULL,
	`barcode` text,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`unit` text NOT NULL,
	`cost` integer NOT NULL,
	`price` integer NOT NULL,
	`reorder_level` integer DEFAULT 0 NOT NULL,
	`tax_category` text DEFAULT 'standard' NOT NULL,
	`exemption_reason` text,
	`is_service` integer DEFAULT false NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`stock_qty` integer DEFAULT 0 NOT NULL,
	`stock_value` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `products_id_unique` ON `products` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `products_sku` ON `products` (`company_id`,`sku_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `products_barcode` ON `products` (`company_id`,`barcode`);--> statement-breakpoint
CREATE INDEX `products_company` ON `products` (`company_id`);--> statement-breakpoint
CREATE INDEX `products_name` ON `products` (`company_id`,`archived`,`name`,`seq`,`search_text`);--> statement-breakpoint
CREATE TABLE `stock_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`product_id` text NOT NULL,
	`qty` integer NOT NULL,
	`reason` text NOT NULL,
	`is_opening` integer DEFAULT false NOT NULL,
	`date` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_adjustments_product` ON `stock_adjustments` (`product_id`);--> statement-breakpoint
CREATE TABLE `stock_levels` (
	`seq` integer PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`qty` integer NOT NULL,
	`low_since` text,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stock_levels_product` ON `stock_levels` (`product_id`,`branch_id`);--> statement-breakpoint
CREATE INDEX `stock_levels_low` ON `stock_levels` (`branch_id`,`low_since`) WHERE low_since is not null;--> statement-breakpoint
CREATE TABLE `stock_moves` (
	`seq` integer PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`product_id` text NOT NULL,
	`qty` integer NOT NULL,
	`value` integer NOT NULL,
	`reason` text NOT NULL,
	`source` text NOT NULL,
	`ref_id` text NOT NULL,
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_moves_product` ON `stock_moves` (`product_id`,`at`,`seq`,`branch_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`user_id` text,
	`device_name` text,
	`created_at` text NOT NULL,
	`last_sync_at` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` text PRIMARY KEY NOT NULL,
	`hash` text NOT NULL,
	`expires_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `wrong_guesses` (
	`email` text NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `wrong_guesses_email` ON `wrong_guesses` (`email`,`at`);--> statement-breakpoint
CREATE TABLE `stock_count_lines` (
	`count_id` text NOT NULL,
	`product_id` text NOT NULL,
	`counted` integer NOT NULL,
	`counted_at` text NOT NULL,
	`difference` integer DEFAULT 0 NOT NULL,
	`value` integer DEFAULT 0 NOT NULL,
	`is_outdated` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`count_id`, `product_id`),
	FOREIGN KEY (`count_id`) REFERENCES `stock_counts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_count_lines_product` ON `stock_count_lines` (`product_id`);--> statement-breakpoint
CREATE TABLE `stock_counts` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`status` text NOT NULL,
	`line_count` integer NOT NULL,
	`at` text NOT NULL,
	`created_by` text NOT NULL,
	`created_by_name` text NOT NULL,
	`search_text` text NOT NULL,
	`decided_on` text,
	`decided_by_name` text,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stock_counts_id_unique` ON `stock_counts` (`id`);--> statement-breakpoint
CREATE INDEX `stock_counts_at` ON `stock_counts` (`company_id`,`at`);--> statement-breakpoint
CREATE INDEX `stock_counts_branch` ON `stock_counts` (`branch_id`,`at`);--> statement-breakpoint
CREATE TABLE `stock_transfer_lines` (
	`transfer_id` text NOT NULL,
	`position` integer NOT NULL,
	`product_id` text NOT NULL,
	`qty` integer NOT NULL,
	PRIMARY KEY(`transfer_id`, `position`),
	FOREIGN KEY (`transfer_id`) REFERENCES `stock_transfers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_transfer_lines_product` ON `stock_transfer_lines` (`product_id`);--> statement-breakpoint
CREATE TABLE `stock_transfers` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`from_branch_id` text NOT NULL,
	`to_branch_id` text NOT NULL,
	`line_count` integer NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`date` text NOT NULL,
	`at` text NOT NULL,
	`created_by` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`from_branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`to_branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stock_transfers_id_unique` ON `stock_transfers` (`id`);--> statement-breakpoint
CREATE INDEX `stock_transfers_date` ON `stock_transfers` (`company_id`,`date`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`assignee_id` text NOT NULL,
	`due_at` text,
	`status` text NOT NULL,
	`search_text` text NOT NULL,
	`created_by` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`assignee_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_id_unique` ON `tasks` (`id`);--> statement-breakpoint
CREATE INDEX `tasks_company` ON `tasks` (`company_id`,`at`);--> statement-breakpoint
CREATE INDEX `tasks_status` ON `tasks` (`company_id`,`status`,`at`);--> statement-breakpoint
CREATE INDEX `tasks_unfinished` ON `tasks` (`company_id`,`at`) WHERE status in ('open', 'inProgress');--> statement-breakpoint
CREATE INDEX `tasks_company_assignee` ON `tasks` (`company_id`,`assignee_id`,`at`);--> statement-breakpoint
CREATE INDEX `tasks_assignee` ON `tasks` (`assignee_id`,`status`,`at`);--> statement-breakpoint
CREATE INDEX `tasks_creator` ON `tasks` (`created_by`,`status`,`at`);--> statement-breakpoint
CREATE TABLE `tickets` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`subject` text NOT NULL,
	`body` text NOT NULL,
	`priority` text NOT NULL,
	`status` text NOT NULL,
	`assignee_id` text,
	`search_text` text NOT NULL,
	`created_by` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`assignee_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tickets_id_unique` ON `tickets` (`id`);--> statement-breakpoint
CREATE INDEX `tickets_company` ON `tickets` (`company_id`,`at`);--> statement-breakpoint
CREATE INDEX `tickets_status` ON `tickets` (`company_id`,`status`,`at`);--> statement-breakpoint
CREATE INDEX `tickets_unresolved` ON `tickets` (`company_id`,`at`) WHERE status in ('open', 'inProgress');--> statement-breakpoint
CREATE INDEX `tickets_company_assignee` ON `tickets` (`company_id`,`assignee_id`,`at`);--> statement-breakpoint
CREATE INDEX `tickets_company_creator` ON `tickets` (`company_id`,`created_by`,`at`);--> statement-breakpoint
CREATE INDEX `tickets_assignee` ON `tickets` (`assignee_id`,`status`,`at`);--> statement-breakpoint
CREATE INDEX `tickets_creator` ON `tickets` (`created_by`,`status`,`at`);--> statement-breakpoint
CREATE TABLE `vouchers` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`type` text NOT NULL,
	`number` integer NOT NULL,
	`party_id` text NOT NULL,
	`party_name` text NOT NULL,
	`amount` integer NOT NULL,
	`method` text NOT NULL,
	`note` text NOT NULL,
	`date` text NOT NULL,
	`at` text NOT NULL,
	`posted_late` integer DEFAULT false NOT NULL,
	`created_by` text NOT NULL,
	`reversed_on` text,
	`reversal_reason` text,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`party_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vouchers_id_unique` ON `vouchers` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `vouchers_number` ON `vouchers` (`company_id`,`type`,`number`);--> statement-breakpoint
CREATE INDEX `vouchers_branch` ON `vouchers` (`company_id`,`branch_id`,`type`,`date`);--> statement-breakpoint
CREATE INDEX `vouchers_type` ON `vouchers` (`company_id`,`type`,`date`);--> statement-breakpoint
CREATE INDEX `vouchers_party` ON `vouchers` (`party_id`,`company_id`,`type`,`date`,`seq`,`branch_id`);--> statement-breakpoint
CREATE TABLE `website_connections` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`company_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`kind` text NOT NULL,
	`prices_include_vat` integer DEFAULT false NOT NULL,
	`secret` text NOT NULL,
	`last_delivery` text,
	`removed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`company_id`) REFERENCES `companies`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `website_connections_id_unique` ON `website_connections` (`id`);--> statement-breakpoint
CREATE INDEX `website_connections_company` ON `website_connections` (`company_id`);