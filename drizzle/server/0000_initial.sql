CREATE TABLE "repique"."credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text
);
--> statement-breakpoint
CREATE TABLE "repique"."mailed_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "repique"."sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sign_ins_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "repique"."users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "repique"."ad_tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"feature" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"credit_count" integer
);
--> statement-breakpoint
CREATE TABLE "repique"."ai_uses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"feature" text NOT NULL,
	"request_id" uuid,
	"funded_by" text NOT NULL,
	"state" text NOT NULL,
	"created_at" bigint NOT NULL,
	"lease_expires_at" bigint NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"result" json,
	"failure_code" text,
	CONSTRAINT "ai_uses_by_request" UNIQUE("user_id","feature","request_id")
);
--> statement-breakpoint
CREATE TABLE "repique"."entitlements" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"proof" text,
	"expires_at" bigint NOT NULL,
	"recheck_at" bigint NOT NULL,
	CONSTRAINT "entitlements_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "repique"."limit_overrides" (
	"name" text PRIMARY KEY NOT NULL,
	"value" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "repique"."rate_counts" (
	"subject" text NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"resets_at" bigint NOT NULL,
	CONSTRAINT "rate_counts_subject_name_pk" PRIMARY KEY("subject","name")
);
--> statement-breakpoint
CREATE TABLE "repique"."sync_heads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"bytes" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "repique"."sync_records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"revision" bigint NOT NULL,
	"data" text,
	CONSTRAINT "sync_records_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "repique"."credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repique"."sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repique"."ad_tickets" ADD CONSTRAINT "ad_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repique"."ai_uses" ADD CONSTRAINT "ai_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repique"."entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repique"."rate_counts" ADD CONSTRAINT "rate_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repique"."sync_heads" ADD CONSTRAINT "sync_heads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repique"."sync_records" ADD CONSTRAINT "sync_records_user_id_sync_heads_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "repique"."sync_heads"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credentials_by_user" ON "repique"."credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mailed_codes_by_identifier" ON "repique"."mailed_codes" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "repique"."sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ad_tickets_by_user" ON "repique"."ad_tickets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_by_user" ON "repique"."entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sync_records_by_revision" ON "repique"."sync_records" USING btree ("user_id","revision");