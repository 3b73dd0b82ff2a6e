CREATE TYPE "public"."notification_channel" AS ENUM('email', 'portal');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('inspector', 'supervisor', 'administrator');--> statement-breakpoint
CREATE TYPE "public"."field_entity" AS ENUM('site', 'inspection', 'violation');--> statement-breakpoint
CREATE TYPE "public"."field_type" AS ENUM('text', 'number', 'date', 'bool', 'choice', 'formula');--> statement-breakpoint
CREATE TYPE "public"."severity" AS ENUM('minor', 'major', 'critical');--> statement-breakpoint
CREATE TYPE "public"."correction_source" AS ENUM('observed', 'documented');--> statement-breakpoint
CREATE TYPE "public"."signature_outcome" AS ENUM('signed', 'declined');--> statement-breakpoint
CREATE TYPE "public"."violation_status" AS ENUM('out', 'corrected_on_site', 'not_observed');--> statement-breakpoint
CREATE TYPE "public"."assignment_source" AS ENUM('schedule', 'manual');--> statement-breakpoint
CREATE TYPE "public"."edit_outcome" AS ENUM('applied', 'refused');--> statement-breakpoint
CREATE TYPE "public"."inspection_purpose" AS ENUM('routine', 'follow_up', 'complaint');--> statement-breakpoint
CREATE TYPE "public"."inspection_status" AS ENUM('assigned', 'in_progress', 'completed', 'submitted');--> statement-breakpoint
CREATE TYPE "public"."proof_status" AS ENUM('pending', 'accepted', 'returned');--> statement-breakpoint
CREATE TYPE "public"."interval_unit" AS ENUM('days', 'months');--> statement-breakpoint
CREATE TABLE "agencies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"default_bounds" jsonb,
	"notification_channel" "notification_channel" DEFAULT 'email' NOT NULL,
	"cers_regulator_code" text,
	"contact_email" text,
	"website_url" text,
	"schedule_run_time" text DEFAULT '04:00' NOT NULL,
	"basemap_key" text,
	"basemap_byte_count" bigint,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"library_change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "agencies_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "app_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_token_hash" text
);
--> statement-breakpoint
CREATE TABLE "web_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "field_definitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"entity" "field_entity" NOT NULL,
	"key" text NOT NULL,
	"label" text NOT NULL,
	"type" "field_type" NOT NULL,
	"choices" text[],
	"formula" text,
	"required" boolean DEFAULT false NOT NULL,
	"is_cers" boolean DEFAULT false NOT NULL,
	"is_on_report" boolean DEFAULT false NOT NULL,
	"inspection_type_ids" uuid[] DEFAULT '{}' NOT NULL,
	"has_changed_form" boolean DEFAULT false NOT NULL,
	"sort_index" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspection_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"icon" text DEFAULT 'general' NOT NULL,
	"cers_program_element" text
);
--> statement-breakpoint
CREATE TABLE "library_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"default_severity" "severity" NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"cers_violation_type" text,
	"citation" text,
	"default_corrective_action" text DEFAULT '' NOT NULL,
	"inspection_type_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"inspection_id" uuid NOT NULL,
	"violation_id" text NOT NULL,
	"corrected_on" date NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "corrections_inspection_id_violation_id_pk" PRIMARY KEY("inspection_id","violation_id")
);
--> statement-breakpoint
CREATE TABLE "field_values" (
	"def_id" uuid NOT NULL,
	"record_id" text NOT NULL,
	"site_id" uuid,
	"inspection_id" uuid,
	"value" jsonb,
	"author_id" uuid,
	CONSTRAINT "field_values_def_id_record_id_pk" PRIMARY KEY("def_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inspection_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inspection_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"remote_key" text NOT NULL,
	"caption" text,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lon" double precision
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"inspection_id" uuid PRIMARY KEY NOT NULL,
	"outcome" "signature_outcome" NOT NULL,
	"signer_name" text NOT NULL,
	"signer_title" text NOT NULL,
	"path" text,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"author_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "violations" (
	"id" text PRIMARY KEY NOT NULL,
	"inspection_id" uuid NOT NULL,
	"library_item_id" uuid NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"points" integer NOT NULL,
	"citation" text,
	"cers_violation_type" text,
	"severity" "severity" NOT NULL,
	"status" "violation_status" NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"corrective_action" text DEFAULT '' NOT NULL,
	"correct_by" date,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"is_repeat" boolean DEFAULT false NOT NULL,
	"corrected_on" date,
	"correction_source" "correction_source",
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"import_key" text NOT NULL,
	"address" text NOT NULL,
	"city" text,
	"apn" text,
	"search_text" text NOT NULL,
	"location" geometry(Point, 4326) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"apn" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"geometry" geometry(MultiPolygon, 4326) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inspection_id" uuid NOT NULL,
	"from_user_id" uuid,
	"to_user_id" uuid NOT NULL,
	"reason" text,
	"source" "assignment_source" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "edit_records" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "edit_records_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_key" text,
	"payload" jsonb NOT NULL,
	"outcome" "edit_outcome" NOT NULL,
	"error_code" text,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"type_id" uuid NOT NULL,
	"purpose" "inspection_purpose" DEFAULT 'routine' NOT NULL,
	"scheduled_date" date NOT NULL,
	"assigned_user_id" uuid NOT NULL,
	"assignment_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"status" "inspection_status" DEFAULT 'assigned' NOT NULL,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"inspected_on" date,
	"score" double precision,
	"report_fields" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"schedule_id" uuid,
	"follow_up_of_id" uuid,
	"import_key" text,
	"version" integer DEFAULT 1 NOT NULL,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"proof_id" uuid,
	"recipient_contact_id" uuid NOT NULL,
	"channel" "notification_channel" NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"last_attempt_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "owner_links" (
	"token" text PRIMARY KEY NOT NULL,
	"inspection_id" uuid NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"violation_id" text NOT NULL,
	"statement" text NOT NULL,
	"photo_keys" text[] NOT NULL,
	"status" "proof_status" DEFAULT 'pending' NOT NULL,
	"return_reason" text,
	"reviewed_by_user_id" uuid,
	"reviewed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"created_count" integer NOT NULL,
	"ran_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"type_id" uuid NOT NULL,
	"assigned_user_id" uuid NOT NULL,
	"interval_count" integer NOT NULL,
	"interval_unit" interval_unit NOT NULL,
	"anchor_date" date NOT NULL,
	"next_due_date" date NOT NULL,
	"lead_day_count" integer DEFAULT 14 NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"facility_id" text,
	"name" text NOT NULL,
	"business_name" text,
	"address" text NOT NULL,
	"city" text,
	"state" text,
	"postal_code" text,
	"parcel_id" uuid,
	"lat" double precision,
	"lon" double precision,
	"cers_id" text,
	"cers_facility_type" text,
	"owner_contact_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_app_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."app_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "app_sessions" ADD CONSTRAINT "app_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_links" ADD CONSTRAINT "password_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_app_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."app_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "web_sessions" ADD CONSTRAINT "web_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_definitions" ADD CONSTRAINT "field_definitions_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_types" ADD CONSTRAINT "inspection_types_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_items" ADD CONSTRAINT "library_items_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_violation_id_violations_id_fk" FOREIGN KEY ("violation_id") REFERENCES "public"."violations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_values" ADD CONSTRAINT "field_values_def_id_field_definitions_id_fk" FOREIGN KEY ("def_id") REFERENCES "public"."field_definitions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_values" ADD CONSTRAINT "field_values_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_values" ADD CONSTRAINT "field_values_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_values" ADD CONSTRAINT "field_values_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_library_item_id_library_items_id_fk" FOREIGN KEY ("library_item_id") REFERENCES "public"."library_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "address_points" ADD CONSTRAINT "address_points_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_records" ADD CONSTRAINT "edit_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_records" ADD CONSTRAINT "edit_records_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_type_id_inspection_types_id_fk" FOREIGN KEY ("type_id") REFERENCES "public"."inspection_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_assigned_user_id_users_id_fk" FOREIGN KEY ("assigned_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_follow_up_of_id_inspections_id_fk" FOREIGN KEY ("follow_up_of_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_proof_id_proofs_id_fk" FOREIGN KEY ("proof_id") REFERENCES "public"."proofs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_contact_id_contacts_id_fk" FOREIGN KEY ("recipient_contact_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owner_links" ADD CONSTRAINT "owner_links_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_violation_id_violations_id_fk" FOREIGN KEY ("violation_id") REFERENCES "public"."violations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_reviewed_by_user_id_users_id_fk" FOREIGN KEY ("reviewed_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_runs" ADD CONSTRAINT "schedule_runs_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_type_id_inspection_types_id_fk" FOREIGN KEY ("type_id") REFERENCES "public"."inspection_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_assigned_user_id_users_id_fk" FOREIGN KEY ("assigned_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_owner_contact_id_contacts_id_fk" FOREIGN KEY ("owner_contact_id") REFERENCES "public"."contacts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree (lower("email"));--> statement-breakpoint
CREATE INDEX "users_agency_id_index" ON "users" USING btree ("agency_id");--> statement-breakpoint
CREATE INDEX "access_tokens_session_id_index" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "app_sessions_user_id_index" ON "app_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "field_definitions_key_index" ON "field_definitions" USING btree ("agency_id",lower("key"));--> statement-breakpoint
CREATE UNIQUE INDEX "inspection_types_name_index" ON "inspection_types" USING btree ("agency_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "library_items_agency_id_code_index" ON "library_items" USING btree ("agency_id","code");--> statement-breakpoint
CREATE INDEX "corrections_violation_id_index" ON "corrections" USING btree ("violation_id");--> statement-breakpoint
CREATE INDEX "field_values_site_id_index" ON "field_values" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "field_values_inspection_id_index" ON "field_values" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "notes_inspection_id_index" ON "notes" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "photos_inspection_id_index" ON "photos" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "violations_inspection_id_index" ON "violations" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "violations_open_index" ON "violations" USING btree ("correct_by") WHERE "violations"."status" = 'out' and "violations"."corrected_on" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "address_points_agency_id_import_key_index" ON "address_points" USING btree ("agency_id","import_key");--> statement-breakpoint
CREATE INDEX "address_points_location_index" ON "address_points" USING gist ("location");--> statement-breakpoint
CREATE INDEX "address_points_search_text_index" ON "address_points" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "parcels_agency_id_apn_index" ON "parcels" USING btree ("agency_id","apn");--> statement-breakpoint
CREATE INDEX "parcels_geometry_index" ON "parcels" USING gist ("geometry");--> statement-breakpoint
CREATE INDEX "parcels_search_text_index" ON "parcels" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "assignments_inspection_id_index" ON "assignments" USING btree ("inspection_id");--> statement-breakpoint
CREATE UNIQUE INDEX "edit_records_item_id_user_id_outcome_index" ON "edit_records" USING btree ("item_id","user_id","outcome");--> statement-breakpoint
CREATE INDEX "edit_records_inspection_id_index" ON "edit_records" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "inspections_open_index" ON "inspections" USING btree ("agency_id","assigned_user_id") WHERE "inspections"."submitted_at" is null and "inspections"."cancelled_at" is null;--> statement-breakpoint
CREATE INDEX "inspections_agency_id_submitted_at_index" ON "inspections" USING btree ("agency_id","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_agency_id_scheduled_date_index" ON "inspections" USING btree ("agency_id","scheduled_date");--> statement-breakpoint
CREATE INDEX "inspections_agency_id_inspected_on_index" ON "inspections" USING btree ("agency_id","inspected_on");--> statement-breakpoint
CREATE INDEX "inspections_site_id_inspected_on_index" ON "inspections" USING btree ("site_id","inspected_on");--> statement-breakpoint
CREATE INDEX "inspections_schedule_id_index" ON "inspections" USING btree ("schedule_id") WHERE "inspections"."schedule_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "inspections_agency_id_import_key_index" ON "inspections" USING btree ("agency_id","import_key") WHERE "inspections"."import_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_inspection_id_index" ON "notifications" USING btree ("inspection_id") WHERE "notifications"."proof_id" is null;--> statement-breakpoint
CREATE INDEX "notifications_inspection_index" ON "notifications" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "notifications_agency_id_created_at_index" ON "notifications" USING btree ("agency_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_unsent_index" ON "notifications" USING btree ("agency_id") WHERE "notifications"."sent_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "owner_links_inspection_id_index" ON "owner_links" USING btree ("inspection_id") WHERE "owner_links"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "proofs_violation_id_index" ON "proofs" USING btree ("violation_id");--> statement-breakpoint
CREATE INDEX "proofs_agency_id_status_index" ON "proofs" USING btree ("agency_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "proofs_pending_index" ON "proofs" USING btree ("violation_id") WHERE "proofs"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "schedule_runs_agency_id_ran_at_index" ON "schedule_runs" USING btree ("agency_id","ran_at");--> statement-breakpoint
CREATE UNIQUE INDEX "schedules_site_id_type_id_index" ON "schedules" USING btree ("site_id","type_id");--> statement-breakpoint
CREATE INDEX "schedules_agency_id_next_due_date_index" ON "schedules" USING btree ("agency_id","next_due_date");--> statement-breakpoint
CREATE UNIQUE INDEX "sites_agency_id_facility_id_index" ON "sites" USING btree ("agency_id","facility_id");--> statement-breakpoint
CREATE INDEX "sites_agency_id_cers_id_index" ON "sites" USING btree ("agency_id","cers_id");--> statement-breakpoint
CREATE INDEX "sites_agency_id_name_index" ON "sites" USING btree ("agency_id","name");--> statement-breakpoint
CREATE INDEX "sites_parcel_id_index" ON "sites" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "sites_owner_contact_id_index" ON "sites" USING btree ("owner_contact_id");--> statement-breakpoint
CREATE INDEX "sites_name_index" ON "sites" USING gin ("name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sites_business_name_index" ON "sites" USING gin ("business_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sites_address_index" ON "sites" USING gin ("address" gin_trgm_ops);