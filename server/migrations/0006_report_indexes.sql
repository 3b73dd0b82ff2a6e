DROP INDEX "violations_open_index";--> statement-breakpoint
CREATE INDEX "violations_corrected_on_index" ON "violations" USING btree ("corrected_on") WHERE "violations"."corrected_on" is not null;--> statement-breakpoint
CREATE INDEX "inspections_submitted_index" ON "inspections" USING btree ("id","agency_id","site_id","inspected_on","submitted_at") WHERE "inspections"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "proofs_review_order_index" ON "proofs" USING btree ("agency_id","reviewed_at" DESC NULLS FIRST,"created_at");--> statement-breakpoint
CREATE INDEX "violations_open_index" ON "violations" USING btree ("inspection_id","library_item_id","correct_by") WHERE "violations"."status" = 'out' and "violations"."corrected_on" is null;