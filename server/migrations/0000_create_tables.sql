CREATE TABLE "install_activity" (
	"activity_date" date NOT NULL,
	"install_id" uuid NOT NULL,
	CONSTRAINT "install_activity_activity_date_install_id_pk" PRIMARY KEY("activity_date","install_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
