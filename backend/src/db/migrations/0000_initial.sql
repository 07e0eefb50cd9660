CREATE TABLE "access_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"investor_id" uuid,
	"investor_ids" uuid[],
	"media_id" uuid,
	"file_name" text,
	"value" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"state" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "approvals_listingId_investorId_unique" UNIQUE("listing_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "narrowed_lists" (
	"listing_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"list_id" uuid NOT NULL,
	CONSTRAINT "narrowed_lists_listing_id_mode_list_id_pk" PRIMARY KEY("listing_id","mode","list_id")
);
--> statement-breakpoint
CREATE TABLE "narrowed_people" (
	"listing_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"investor_id" uuid NOT NULL,
	CONSTRAINT "narrowed_people_listing_id_mode_investor_id_pk" PRIMARY KEY("listing_id","mode","investor_id")
);
--> statement-breakpoint
CREATE TABLE "private_limits" (
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"open_listing_ids" uuid[] NOT NULL,
	CONSTRAINT "private_limits_seller_id_investor_id_pk" PRIMARY KEY("seller_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp(3) with time zone,
	"password_hash" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_role_unique" UNIQUE("email","role")
);
--> statement-breakpoint
CREATE TABLE "mail_links" (
	"hash" text PRIMARY KEY NOT NULL,
	"role" text NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"display_name" text,
	"return_to" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"role" text NOT NULL,
	"party_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"may_reset_until" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshHash_unique" UNIQUE("refresh_hash"),
	CONSTRAINT "sessions_previousRefreshHash_unique" UNIQUE("previous_refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "blocks_seller_id_investor_id_pk" PRIMARY KEY("seller_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"listing_id" uuid,
	"listing_key" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"seller_read_seq" integer DEFAULT 0 NOT NULL,
	"investor_read_seq" integer DEFAULT 0 NOT NULL,
	"seller_unread" integer DEFAULT 0 NOT NULL,
	"investor_unread" integer DEFAULT 0 NOT NULL,
	"seller_mailed_seq" integer DEFAULT 0 NOT NULL,
	"investor_mailed_seq" integer DEFAULT 0 NOT NULL,
	"sketched_seq" integer DEFAULT 0 NOT NULL,
	"asked_at" timestamp(3) with time zone,
	"answered_at" timestamp(3) with time zone,
	"declined_at" timestamp(3) with time zone,
	"last_message_at" timestamp(3) with time zone NOT NULL,
	"active_minute" timestamp(3) with time zone GENERATED ALWAYS AS (date_bin('1 minute', last_message_at, timestamptz '2000-01-01Z')) STORED NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "conversations_sellerId_investorId_listingKey_unique" UNIQUE NULLS NOT DISTINCT("seller_id","investor_id","listing_key")
);
--> statement-breakpoint
CREATE TABLE "message_sketches" (
	"conversation_id" uuid NOT NULL,
	"after_seq" integer NOT NULL,
	"seller_id" uuid NOT NULL,
	"bits" "bytea" NOT NULL,
	CONSTRAINT "message_sketches_conversation_id_after_seq_pk" PRIMARY KEY("conversation_id","after_seq")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"media_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "messages_conversationId_seq_unique" UNIQUE("conversation_id","seq")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"outcome" text
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"listing_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	CONSTRAINT "announcements_listing_id_investor_id_pk" PRIMARY KEY("listing_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "follow_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"declined" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "follow_requests_sellerId_investorId_unique" UNIQUE("seller_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "follower_list_members" (
	"list_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	CONSTRAINT "follower_list_members_list_id_investor_id_pk" PRIMARY KEY("list_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "follower_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follower_notes" (
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "follower_notes_seller_id_investor_id_pk" PRIMARY KEY("seller_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"invite_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "follows_seller_id_investor_id_pk" PRIMARY KEY("seller_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "invite_joins" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"invite_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"asked_at" timestamp(3) with time zone,
	"joined_at" timestamp(3) with time zone,
	CONSTRAINT "invite_joins_invite_id_investor_id_pk" PRIMARY KEY("invite_id","investor_id"),
	CONSTRAINT "invite_joins_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "invite_visits" (
	"invite_id" uuid NOT NULL,
	"visitor_id" uuid NOT NULL,
	"anonymous" boolean NOT NULL,
	CONSTRAINT "invite_visits_invite_id_visitor_id_pk" PRIMARY KEY("invite_id","visitor_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"target" text NOT NULL,
	"listing_id" uuid,
	"slug" text NOT NULL,
	"own" boolean DEFAULT false NOT NULL,
	"label" text,
	"email" text,
	"for_investor_id" uuid,
	"needs_approval" boolean DEFAULT false NOT NULL,
	"max_joins" integer,
	"joined_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone,
	"revoked_at" timestamp(3) with time zone,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invites_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "removed_followers" (
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	CONSTRAINT "removed_followers_seller_id_investor_id_pk" PRIMARY KEY("seller_id","investor_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_listings" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"property_type" text DEFAULT 'single_family' NOT NULL,
	"address_line" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"region" text DEFAULT '' NOT NULL,
	"postal_code" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"pin_source" text,
	"pin_approximate" boolean DEFAULT false NOT NULL,
	"beds" integer,
	"baths" double precision,
	"sqft" integer,
	"asking_price" bigint,
	"repair_estimate" bigint,
	"arv" bigint,
	"description" text DEFAULT '' NOT NULL,
	"visibility" text DEFAULT 'private' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"cover_media_id" uuid,
	"share_slug" text,
	"version" integer DEFAULT 1 NOT NULL,
	"address_audience" text DEFAULT 'audience' NOT NULL,
	"narrowed" boolean DEFAULT false NOT NULL,
	"watermark" boolean DEFAULT false NOT NULL,
	"sold_at" timestamp(3) with time zone,
	"buyer_id" uuid,
	"mailed_buyer_ids" uuid[] DEFAULT '{}' NOT NULL,
	"buyer_confirmed_at" timestamp(3) with time zone,
	"buyer_only" boolean DEFAULT false NOT NULL,
	"published_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing_id" uuid,
	"conversation_id" uuid,
	"kind" text NOT NULL,
	"doc_type" text,
	"audience" text NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"storage_key" text NOT NULL,
	"revision" uuid,
	"thumbnail_bytes" integer,
	"width" integer,
	"height" integer,
	"duration_seconds" real,
	"stampable" boolean DEFAULT false NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"upload_state" text DEFAULT 'pending' NOT NULL,
	"failure" text,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "media_storageKey_unique" UNIQUE("storage_key")
);
--> statement-breakpoint
CREATE TABLE "investors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"verified_at" timestamp(3) with time zone,
	"verification" text DEFAULT 'none' NOT NULL,
	"company" text,
	"phone" text,
	"note" text,
	"requested_at" timestamp(3) with time zone,
	"return_to" text,
	"mail_unread_messages" boolean DEFAULT true NOT NULL,
	"mail_new_listings" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "investors_authId_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "sellers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid,
	"display_name" text NOT NULL,
	"photo_media_id" uuid,
	"seller_type" text NOT NULL,
	"bio" text,
	"markets" text[] NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"star_counts" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"reviewer_count" integer DEFAULT 0 NOT NULL,
	"reviewer_stars" integer DEFAULT 0 NOT NULL,
	"confirmed_review_count" integer DEFAULT 0 NOT NULL,
	"unanswered_review_count" integer DEFAULT 0 NOT NULL,
	"deals_closed" integer DEFAULT 0 NOT NULL,
	"deals_confirmed" integer DEFAULT 0 NOT NULL,
	"confirming_buyer_count" integer DEFAULT 0 NOT NULL,
	"kept_answers" jsonb,
	"reviews_seen_at" timestamp(3) with time zone,
	"followers_seen_at" timestamp(3) with time zone,
	"last_active_at" timestamp(3) with time zone,
	"push_token" text,
	"show_markets" boolean DEFAULT true NOT NULL,
	"show_follower_count" boolean DEFAULT true NOT NULL,
	"default_visibility" text DEFAULT 'private' NOT NULL,
	"mail_unread_messages" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "sellers_authId_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "verification_decisions" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "verification_decisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"investor_id" uuid NOT NULL,
	"decision" text NOT NULL,
	"basis" text NOT NULL,
	"decided_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reputation_months" (
	"seller_id" uuid NOT NULL,
	"month" text NOT NULL,
	"reviews" integer DEFAULT 0 NOT NULL,
	"deals" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "reputation_months_seller_id_month_pk" PRIMARY KEY("seller_id","month")
);
--> statement-breakpoint
CREATE TABLE "review_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"review_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"outcome" text,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_requests" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"investor_id" uuid NOT NULL,
	"listing_id" uuid,
	"listing_key" uuid,
	"rating" integer NOT NULL,
	"text" text NOT NULL,
	"reply" text,
	"confirmed_buyer" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"removed_at" timestamp(3) with time zone,
	CONSTRAINT "reviews_sellerId_investorId_listingKey_unique" UNIQUE NULLS NOT DISTINCT("seller_id","investor_id","listing_key")
);
--> statement-breakpoint
CREATE TABLE "server_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing_id" uuid,
	"title" text NOT NULL,
	"notes" text,
	"due_at" timestamp(3) with time zone,
	"remind_at" timestamp(3) with time zone,
	"status" text DEFAULT 'open' NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "narrowed_lists" ADD CONSTRAINT "narrowed_lists_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "narrowed_lists" ADD CONSTRAINT "narrowed_lists_list_id_follower_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."follower_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "narrowed_people" ADD CONSTRAINT "narrowed_people_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "narrowed_people" ADD CONSTRAINT "narrowed_people_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "private_limits" ADD CONSTRAINT "private_limits_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "private_limits" ADD CONSTRAINT "private_limits_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_sketches" ADD CONSTRAINT "message_sketches_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_sketches" ADD CONSTRAINT "message_sketches_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_requests" ADD CONSTRAINT "follow_requests_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_requests" ADD CONSTRAINT "follow_requests_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follower_list_members" ADD CONSTRAINT "follower_list_members_list_id_follower_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."follower_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follower_list_members" ADD CONSTRAINT "follower_list_members_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follower_lists" ADD CONSTRAINT "follower_lists_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follower_notes" ADD CONSTRAINT "follower_notes_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follower_notes" ADD CONSTRAINT "follower_notes_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_joins" ADD CONSTRAINT "invite_joins_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_joins" ADD CONSTRAINT "invite_joins_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_visits" ADD CONSTRAINT "invite_visits_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_for_investor_id_investors_id_fk" FOREIGN KEY ("for_investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_followers" ADD CONSTRAINT "removed_followers_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_followers" ADD CONSTRAINT "removed_followers_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_buyer_id_investors_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "investors" ADD CONSTRAINT "investors_auth_id_accounts_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sellers" ADD CONSTRAINT "sellers_auth_id_accounts_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_decisions" ADD CONSTRAINT "verification_decisions_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reputation_months" ADD CONSTRAINT "reputation_months_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_requests" ADD CONSTRAINT "review_requests_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_requests" ADD CONSTRAINT "review_requests_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_investor_id_investors_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."investors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_events_listing_id_created_at_id_index" ON "access_events" USING btree ("listing_id","created_at","id");--> statement-breakpoint
CREATE INDEX "access_events_listing_id_investor_id_created_at_index" ON "access_events" USING btree ("listing_id","investor_id","created_at");--> statement-breakpoint
CREATE INDEX "narrowed_lists_list_id_index" ON "narrowed_lists" USING btree ("list_id");--> statement-breakpoint
CREATE INDEX "access_tokens_session_id_index" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "access_tokens_expires_at_index" ON "access_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "mail_links_email_index" ON "mail_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "conversations_investor_id_index" ON "conversations" USING btree ("investor_id");--> statement-breakpoint
CREATE INDEX "conversations_listing_id_index" ON "conversations" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "conversations_seller_id_active_minute_index" ON "conversations" USING btree ("seller_id","active_minute");--> statement-breakpoint
CREATE INDEX "conversations_active_minute_index" ON "conversations" USING btree ("active_minute");--> statement-breakpoint
CREATE INDEX "message_sketches_seller_id_index" ON "message_sketches" USING btree ("seller_id");--> statement-breakpoint
CREATE INDEX "messages_media_id_index" ON "messages" USING btree ("media_id") WHERE "messages"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_conversation_id_index" ON "reports" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "reports_created_at_id_index" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "follower_list_members_investor_id_index" ON "follower_list_members" USING btree ("investor_id");--> statement-breakpoint
CREATE INDEX "follower_lists_seller_id_index" ON "follower_lists" USING btree ("seller_id");--> statement-breakpoint
CREATE INDEX "follows_seller_id_created_at_investor_id_index" ON "follows" USING btree ("seller_id","created_at","investor_id");--> statement-breakpoint
CREATE INDEX "follows_investor_id_index" ON "follows" USING btree ("investor_id");--> statement-breakpoint
CREATE INDEX "follows_invite_id_index" ON "follows" USING btree ("invite_id");--> statement-breakpoint
CREATE INDEX "invite_joins_investor_id_index" ON "invite_joins" USING btree ("investor_id");--> statement-breakpoint
CREATE INDEX "invite_joins_invite_id_created_at_id_index" ON "invite_joins" USING btree ("invite_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invite_joins_waiting" ON "invite_joins" USING btree ("invite_id") WHERE state = 'waiting_approval';--> statement-breakpoint
CREATE INDEX "invites_seller_id_created_at_id_index" ON "invites" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_listing_id_index" ON "invites" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "invites_seller_id_email_index" ON "invites" USING btree ("seller_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_own_profile_link" ON "invites" USING btree ("seller_id") WHERE own and listing_id is null and revoked_at is null;--> statement-breakpoint
CREATE INDEX "listings_seller_id_created_at_id_index" ON "listings" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_seller_id_status_index" ON "listings" USING btree ("seller_id","status");--> statement-breakpoint
CREATE INDEX "listings_seller_id_published_at_id_index" ON "listings" USING btree ("seller_id","published_at","id");--> statement-breakpoint
CREATE INDEX "listings_buyer_id_seller_id_index" ON "listings" USING btree ("buyer_id","seller_id");--> statement-breakpoint
CREATE INDEX "media_listing_id_position_index" ON "media" USING btree ("listing_id","position");--> statement-breakpoint
CREATE INDEX "media_seller_id_conversation_id_index" ON "media" USING btree ("seller_id","conversation_id");--> statement-breakpoint
CREATE INDEX "investors_created_at_id_index" ON "investors" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "investors_unverified" ON "investors" USING btree ("id") WHERE not verified;--> statement-breakpoint
CREATE INDEX "verification_decisions_investor_id_index" ON "verification_decisions" USING btree ("investor_id");--> statement-breakpoint
CREATE INDEX "review_reports_review_id_index" ON "review_reports" USING btree ("review_id");--> statement-breakpoint
CREATE INDEX "review_reports_created_at_id_index" ON "review_reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "review_reports_open" ON "review_reports" USING btree ("review_id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "review_requests_seller_id_index" ON "review_requests" USING btree ("seller_id");--> statement-breakpoint
CREATE INDEX "reviews_seller_id_created_at_id_index" ON "reviews" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_seller_id_investor_id_created_at_id_index" ON "reviews" USING btree ("seller_id","investor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_seller_id_rating_created_at_id_index" ON "reviews" USING btree ("seller_id","rating","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_confirmed" ON "reviews" USING btree ("seller_id","created_at","id") WHERE confirmed_buyer;--> statement-breakpoint
CREATE INDEX "reviews_unanswered" ON "reviews" USING btree ("seller_id","created_at","id") WHERE reply is null;--> statement-breakpoint
CREATE INDEX "reviews_listing_id_index" ON "reviews" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "throttles_resets_at_index" ON "throttles" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "tasks_seller_id_status_created_at_id_index" ON "tasks" USING btree ("seller_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_seller_id_status_completed_at_id_index" ON "tasks" USING btree ("seller_id","status","completed_at","id");--> statement-breakpoint
CREATE INDEX "tasks_seller_id_created_at_id_index" ON "tasks" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_listing_id_index" ON "tasks" USING btree ("listing_id");