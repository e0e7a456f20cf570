CREATE TABLE "mailed_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text NOT NULL,
	"full_name" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"company" text,
	"preference_notes" text,
	"aircraft" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"loyalty_programs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"profile_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "back_office_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"station_ids" text[],
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "back_office_keys_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "diagram_editions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"icao" text NOT NULL,
	"kind" text NOT NULL,
	"effective_from" timestamp (3) with time zone NOT NULL,
	"effective_until" timestamp (3) with time zone,
	"credit" text,
	"width_px" integer NOT NULL,
	"height_px" integer NOT NULL,
	"pins" jsonb NOT NULL,
	"digests" jsonb NOT NULL,
	"airport_hash" text,
	"ground_layout" jsonb,
	CONSTRAINT "diagram_editions_start_key" UNIQUE("icao","kind","effective_from")
);
--> statement-breakpoint
CREATE TABLE "diagram_images" (
	"edition_id" uuid NOT NULL,
	"variant" text NOT NULL,
	"sha256" text NOT NULL,
	"webp" "bytea" NOT NULL,
	CONSTRAINT "diagram_images_pkey" PRIMARY KEY("edition_id","variant")
);
--> statement-breakpoint
CREATE TABLE "guide_call_counts" (
	"day" date PRIMARY KEY NOT NULL,
	"call_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "source_cache_entries" (
	"key" text PRIMARY KEY NOT NULL,
	"value" json,
	"fetched_at" timestamp (3) with time zone,
	"locked_until" timestamp (3) with time zone,
	"has_failed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"station_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorites_pkey" PRIMARY KEY("user_id","station_id")
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"icao" text NOT NULL,
	"iata" text,
	"city" text NOT NULL,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"timezone" text NOT NULL,
	"address" text NOT NULL,
	"hours" text NOT NULL,
	"is_us" boolean NOT NULL,
	"notes" text,
	"retired" boolean DEFAULT false NOT NULL,
	"contacts" jsonb NOT NULL,
	"opening_periods" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"amenities" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"frequencies" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"runways" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"recommendations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"pre_arrival_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_changes" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "trip_changes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"trip_id" uuid NOT NULL,
	"station_id" text NOT NULL,
	"kind" text NOT NULL,
	"snapshot" json NOT NULL,
	"feed_position" bigint,
	"is_mail_pending" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"station_id" text NOT NULL,
	"is_open" boolean NOT NULL,
	"eta_utc" timestamp (3) with time zone NOT NULL,
	"document" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notam_airports" (
	"icao" text PRIMARY KEY NOT NULL,
	"records" json DEFAULT '[]'::json NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"synced_at" timestamp (3) with time zone,
	"reload_at" timestamp (3) with time zone,
	"failed_at" timestamp (3) with time zone,
	"miss_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notam_pull_schedule" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"next_pull_at" timestamp (3) with time zone NOT NULL,
	"previous_kind" text
);
--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagram_images" ADD CONSTRAINT "diagram_images_edition_id_diagram_editions_id_fk" FOREIGN KEY ("edition_id") REFERENCES "public"."diagram_editions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_pre_arrival_id_trips_id_fk" FOREIGN KEY ("pre_arrival_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD CONSTRAINT "trip_changes_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "mailed_codes_user_index" ON "mailed_codes" USING btree ("user_id","purpose");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "diagram_images_sha256_index" ON "diagram_images" USING btree ("sha256");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","received_at","id");--> statement-breakpoint
CREATE INDEX "trip_changes_trip_index" ON "trip_changes" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trip_changes_feed_index" ON "trip_changes" USING btree ("feed_position") WHERE feed_position is not null;--> statement-breakpoint
CREATE INDEX "trip_changes_unpositioned_index" ON "trip_changes" USING btree ("sequence") WHERE feed_position is null;--> statement-breakpoint
CREATE INDEX "trips_user_eta_index" ON "trips" USING btree ("user_id","eta_utc","id");