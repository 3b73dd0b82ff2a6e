CREATE TYPE "public"."import_kind" AS ENUM('sites', 'library', 'inspections', 'schedules', 'parcels', 'addresses');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('mapping', 'previewing', 'previewed', 'importing', 'imported', 'failed');--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "import_kind" NOT NULL,
	"file_name" text NOT NULL,
	"file_key" text NOT NULL,
	"columns" text[] NOT NULL,
	"mapping" jsonb NOT NULL,
	"status" "import_status" DEFAULT 'mapping' NOT NULL,
	"progress" jsonb,
	"result" jsonb,
	"failure_message" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcel_link_hints" (
	"site_id" uuid PRIMARY KEY NOT NULL,
	"apn" text,
	"nearest_parcel_id" uuid
);
--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcel_link_hints" ADD CONSTRAINT "parcel_link_hints_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcel_link_hints" ADD CONSTRAINT "parcel_link_hints_nearest_parcel_id_parcels_id_fk" FOREIGN KEY ("nearest_parcel_id") REFERENCES "public"."parcels"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "import_jobs_agency_id_created_at_index" ON "import_jobs" USING btree ("agency_id","created_at");--> statement-breakpoint
CREATE INDEX "parcel_link_hints_nearest_parcel_id_index" ON "parcel_link_hints" USING btree ("nearest_parcel_id");