-- The rows that release 1.0.0 stored for a small business. version-1-figures.json holds the
-- figures that it calculated from them. Neither file changes with the code.
PRAGMA user_version = 1;
INSERT INTO account_movements VALUES
  ('d8601c97-0310-4b7c-9a31-a98f3fadffad', '9f7b04ae-79c0-4a83-bb88-38b3cda48657', -3000),
  ('aa260153-4c74-41b9-aa80-266b9032cd79', '9f7b04ae-79c0-4a83-bb88-38b3cda48657', 700);
INSERT INTO account_totals VALUES
  ('9f7b04ae-79c0-4a83-bb88-38b3cda48657', -2300, 2);
INSERT INTO accounts VALUES
  ('9f7b04ae-79c0-4a83-bb88-38b3cda48657', '2027-02-01T08:00:06.000Z', '2027-02-01T08:00:06.000Z', 0, 'Cash', 'USD', 0);
INSERT INTO appointment_services VALUES
  ('visit-1', 'haircut'),
  ('visit-2', 'haircut'),
  ('visit-3', 'haircut'),
  ('visit-4', 'haircut'),
  ('visit-5', 'haircut'),
  ('visit-6', 'haircut'),
  ('visit-7', 'haircut'),
  ('visit-8', 'haircut'),
  ('visit-9', 'haircut'),
  ('visit-10', 'haircut'),
  ('visit-11', 'haircut');
INSERT INTO appointments VALUES
  ('visit-1', '2027-02-01T08:00:14.000Z', '2027-02-01T08:00:14.000Z', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', '00000000-0000-4000-8000-000000000002', 'series', '2026-10-01T10:00:00.000Z', '2026-10-01T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-2', '2027-02-01T08:00:15.000Z', '2027-02-01T08:00:15.000Z', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', '00000000-0000-4000-8000-000000000002', 'series', '2027-01-01T10:00:00.000Z', '2027-01-01T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-3', '2027-02-01T08:00:16.000Z', '2027-02-01T08:00:16.000Z', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', '00000000-0000-4000-8000-000000000002', 'series', '2027-01-20T10:00:00.000Z', '2027-01-20T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-4', '2027-02-01T08:00:17.000Z', '2027-02-01T08:00:17.000Z', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', '00000000-0000-4000-8000-000000000002', 'series', '2027-02-10T10:00:00.000Z', '2027-02-10T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-5', '2027-02-01T08:00:18.000Z', '2027-02-01T08:00:18.000Z', 'ben', '00000000-0000-4000-8000-000000000002', NULL, '2027-01-05T10:00:00.000Z', '2027-01-05T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-6', '2027-02-01T08:00:19.000Z', '2027-02-01T08:00:19.000Z', 'ben', '00000000-0000-4000-8000-000000000002', NULL, '2027-01-20T10:00:00.000Z', '2027-01-20T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-7', '2027-02-01T08:00:20.000Z', '2027-02-01T08:00:20.000Z', 'ben', '00000000-0000-4000-8000-000000000002', NULL, '2027-01-21T01:00:00.000Z', '2027-01-21T02:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-8', '2027-02-01T08:00:21.000Z', '2027-02-01T08:00:21.000Z', 'ben', '00000000-0000-4000-8000-000000000002', NULL, '2027-02-05T10:00:00.000Z', '2027-02-05T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[{"product_id":"09d4a73e-4d50-4085-a584-43662eb8164d","qty":"1.5","service_id":"haircut"}]', 0),
  ('visit-9', '2027-02-01T08:00:22.000Z', '2027-02-01T08:00:22.000Z', 'zoe', '00000000-0000-4000-8000-000000000002', NULL, '2027-02-02T10:00:00.000Z', '2027-02-02T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-10', '2027-02-01T08:00:23.000Z', '2027-02-01T08:00:23.000Z', 'zoe', '00000000-0000-4000-8000-000000000002', NULL, '2027-02-12T10:00:00.000Z', '2027-02-12T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'completed', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 0),
  ('visit-11', '2027-02-01T08:00:24.000Z', '2027-02-01T08:00:24.000Z', 'zoe', '00000000-0000-4000-8000-000000000002', NULL, '2027-02-22T10:00:00.000Z', '2027-02-22T11:00:00.000Z', '["haircut"]', '{"haircut":2500}', 2500, 'USD', 'no_show', 'app', 'none', NULL, NULL, '[]', '[]', '', '[]', 1000);
INSERT INTO categories VALUES
  ('services', '2027-02-01T08:00:02.000Z', '2027-02-01T08:00:02.000Z', 0, NULL, 'services', 0, 'income', 'services'),
  ('product_sales', '2027-02-01T08:00:03.000Z', '2027-02-01T08:00:03.000Z', 0, NULL, 'product_sales', 0, 'income', 'product_sales'),
  ('purchases', '2027-02-01T08:00:04.000Z', '2027-02-01T08:00:04.000Z', 0, NULL, 'purchases', 0, 'expense', 'purchases'),
  ('tips', '2027-02-01T08:00:05.000Z', '2027-02-01T08:00:05.000Z', 0, NULL, 'tips', 0, 'income', 'tips');
INSERT INTO client_balances VALUES
  ('6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'USD', 10500),
  ('ben', 'USD', 10000),
  ('zoe', 'USD', 6000);
INSERT INTO client_search_tokens VALUES
  ('ana', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7'),
  ('ben', 'ben'),
  ('zoe', 'zoe');
INSERT INTO clients VALUES
  ('6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', '2027-02-01T08:00:07.000Z', '2027-02-01T08:00:07.000Z', 0, 'Ana', '[]', NULL, NULL, NULL, NULL, 1, '', NULL, 'ana', 'visit-4', '2027-02-10T10:00:00.000Z'),
  ('ben', '2027-02-01T08:00:09.000Z', '2027-02-01T08:00:09.000Z', 0, 'Ben', '[]', NULL, NULL, NULL, '--02-03', 1, '', NULL, 'ben', 'visit-8', '2027-02-05T10:00:00.000Z'),
  ('zoe', '2027-02-01T08:00:10.000Z', '2027-02-01T08:00:10.000Z', 0, 'Zoë', '[]', NULL, NULL, NULL, NULL, 1, '', NULL, 'zoe', 'visit-10', '2027-02-12T10:00:00.000Z');
INSERT INTO documents VALUES
  ('cf8db6b5-7ef9-4b70-81b7-74c385bb541b', '2027-02-01T08:00:12.000Z', '2027-02-01T08:00:12.000Z', 'purchase', NULL, NULL, '', NULL, '2027-02-01', 'USD', '[{"product_id":"09d4a73e-4d50-4085-a584-43662eb8164d","qty":"10","price_minor":300,"total_minor":3000,"value_minor":3000}]'),
  ('a0cdd21a-5291-40e4-89a4-604c3557e19c', '2027-02-01T08:00:13.000Z', '2027-02-01T08:00:13.000Z', 'sale', NULL, '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', '', NULL, '2027-02-01', 'USD', '[{"product_id":"09d4a73e-4d50-4085-a584-43662eb8164d","qty":"2","price_minor":600,"total_minor":1200,"value_minor":null}]');
INSERT INTO ledger_entries VALUES
  ('a0cdd21a-5291-40e4-89a4-604c3557e19c', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'sale', '2027-02-01', '2027-02-01T08:00:13.000Z', 'USD', 1200),
  ('aa260153-4c74-41b9-aa80-266b9032cd79', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'payment', '2027-02-01', '2027-02-01T08:00:13.000Z', 'USD', -700),
  ('visit-1', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'appointment', '2026-10-01', '2026-10-01T10:00:00.000Z', 'USD', 2500),
  ('visit-2', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'appointment', '2027-01-01', '2027-01-01T10:00:00.000Z', 'USD', 2500),
  ('visit-3', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'appointment', '2027-01-20', '2027-01-20T10:00:00.000Z', 'USD', 2500),
  ('visit-4', '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'appointment', '2027-02-10', '2027-02-10T10:00:00.000Z', 'USD', 2500),
  ('visit-5', 'ben', 'appointment', '2027-01-05', '2027-01-05T10:00:00.000Z', 'USD', 2500),
  ('visit-6', 'ben', 'appointment', '2027-01-20', '2027-01-20T10:00:00.000Z', 'USD', 2500),
  ('visit-7', 'ben', 'appointment', '2027-01-20', '2027-01-21T01:00:00.000Z', 'USD', 2500),
  ('visit-8', 'ben', 'appointment', '2027-02-05', '2027-02-05T10:00:00.000Z', 'USD', 2500),
  ('visit-9', 'zoe', 'appointment', '2027-02-02', '2027-02-02T10:00:00.000Z', 'USD', 2500),
  ('visit-10', 'zoe', 'appointment', '2027-02-12', '2027-02-12T10:00:00.000Z', 'USD', 2500),
  ('visit-11', 'zoe', 'fee', '2027-02-22', '2027-02-22T10:00:00.000Z', 'USD', 1000);
INSERT INTO posting_time_zones VALUES
  ('America/New_York');
INSERT INTO products VALUES
  ('09d4a73e-4d50-4085-a584-43662eb8164d', '2027-02-01T08:00:08.000Z', '2027-02-01T08:00:08.000Z', 0, 'Shampoo', 'bottle', 'box', 600, 'USD', NULL);
INSERT INTO profiles VALUES
  ('00000000-0000-4000-8000-000000000001', '2027-02-01T08:00:01.000Z', '2027-02-01T08:00:01.000Z', '', '', 'America/New_York', 'US', 'en-US', 'USD');
INSERT INTO services VALUES
  ('haircut', '2027-02-01T08:00:11.000Z', '2027-02-01T08:00:11.000Z', 0, 'Haircut', 2500, 'USD', 30, '#4E9A62', '[]');
INSERT INTO stock_movements VALUES
  ('cf8db6b5-7ef9-4b70-81b7-74c385bb541b', 0, '09d4a73e-4d50-4085-a584-43662eb8164d', 'purchase', '2027-02-01', '2027-02-01T08:00:12.000Z', 10000, 3000, 3000, 'USD', 10000, 3000, 10000, 3000, 10000, 3000),
  ('a0cdd21a-5291-40e4-89a4-604c3557e19c', 0, '09d4a73e-4d50-4085-a584-43662eb8164d', 'sale', '2027-02-01', '2027-02-01T08:00:13.000Z', 2000, NULL, 1200, 'USD', -2000, -600, 8000, 2400, 8000, 2400),
  ('visit-8', 0, '09d4a73e-4d50-4085-a584-43662eb8164d', 'material', '2027-02-05', '2027-02-05T10:00:00.000Z', 1500, NULL, 0, 'USD', -1500, -450, 6500, 1950, 6500, 1950);
INSERT INTO sync_ops VALUES
  (26, 'appointments', 'visit-11', 'upsert', '{"id":"visit-11","created_at":"2027-02-01T08:00:24.000Z","updated_at":"2027-02-01T08:00:24.000Z","client_id":"zoe","schedule_id":"00000000-0000-4000-8000-000000000002","series_id":null,"start_at":"2027-02-22T10:00:00.000Z","end_at":"2027-02-22T11:00:00.000Z","service_ids":["haircut"],"service_prices_minor":{"haircut":2500},"price_minor":2500,"currency":"USD","status":"no_show","source":"app","reminder_status":"none","telegram_chat_id":null,"confirmation":null,"previous_starts":[],"known_overlap_ids":[],"note":"","materials":[],"fee_minor":1000}', '2027-02-01T08:00:24.000Z', NULL, NULL);
INSERT INTO sync_state VALUES
  (1, 0, 0, 'profiles(id,created_at,updated_at,business_name,business_address,time_zone,region,locale,base_currency),booking_settings(id,created_at,updated_at,enabled,schedule_id,service_ids,auto_accept,notice_period_min,max_advance_days,slot_padding_min,block_other_schedules,logo_id),booking_requests(id,created_at,updated_at,request_id,phone,email,initial_status,created_client_id),personal_busy_times(id,created_at,updated_at,intervals),work_schedules(id,created_at,updated_at,archived,name,weekly_hours,slot_step_min),schedule_overrides(id,created_at,updated_at,schedule_id,start_date,end_date,working_intervals),clients(id,created_at,updated_at,archived,name,phones,email,telegram_username,telegram_chat_id,birthday,reminders_enabled,note,contact_ref),services(id,created_at,updated_at,archived,name,price_minor,currency,duration_min,color,materials),appointments(id,created_at,updated_at,client_id,schedule_id,series_id,start_at,end_at,service_ids,service_prices_minor,price_minor,currency,status,source,reminder_status,telegram_chat_id,confirmation,previous_starts,known_overlap_ids,note,materials,fee_minor),products(id,created_at,updated_at,archived,name,unit,icon,sale_price_minor,currency,low_stock_qty),documents(id,created_at,updated_at,kind,adjustment_reason,client_id,supplier_name,appointment_id,date,currency,lines),accounts(id,created_at,updated_at,archived,name,currency,opening_balance_minor),categories(id,created_at,updated_at,archived,parent_id,name,sort_order,kind,default_for),projects(id,created_at,updated_at,archived,parent_id,name,sort_order),places(id,created_at,updated_at,archived,parent_id,name,sort_order),typed_rates(id,created_at,updated_at,currency,date,usd_rate),transactions(id,created_at,updated_at,type,scope,date,currency,amount_minor,usd_rate,account_id,account_amount_minor,to_account_id,to_amount_minor,client_id,document_id,appointment_id,splits,note),messages(id,created_at,updated_at,client_id,appointment_id,channel,body,auto,status,error,kind,appointment_start_at),reminder_settings(id,created_at,updated_at,lead_times_min,reminder_template,sms_enabled,telegram_enabled,sent_alerts_enabled,message_templates),notifications(id,created_at,updated_at,kind,appointment_id,client_name,start_at,previous_start_at,channel,error,read_at),attachments(id,created_at,updated_at,owner_type,owner_id,remote_file_id)', '{"id":"00000000-0000-4000-8000-000000000001","email":"owner@example.com","plan":"paid","plan_expires_at":null,"telegram_bot_linked":false,"booking_slug":"owner"}', '2027-02-01T08:00:01.000Z');
INSERT INTO transaction_splits VALUES
  ('d8601c97-0310-4b7c-9a31-a98f3fadffad', 0, '2027-02-01', 'expense', 'business', 'USD', NULL, '9f7b04ae-79c0-4a83-bb88-38b3cda48657', 3000, 'purchases', NULL, NULL, 3000),
  ('aa260153-4c74-41b9-aa80-266b9032cd79', 0, '2027-02-01', 'income', 'business', 'USD', NULL, '9f7b04ae-79c0-4a83-bb88-38b3cda48657', 700, 'product_sales', NULL, NULL, 700);
INSERT INTO transactions VALUES
  ('d8601c97-0310-4b7c-9a31-a98f3fadffad', '2027-02-01T08:00:12.000Z', '2027-02-01T08:00:12.000Z', 'expense', 'business', '2027-02-01', 'USD', 3000, NULL, '9f7b04ae-79c0-4a83-bb88-38b3cda48657', 3000, NULL, NULL, NULL, 'cf8db6b5-7ef9-4b70-81b7-74c385bb541b', NULL, '[{"category_id":"purchases","project_id":null,"place_id":null,"amount_minor":3000}]', '', ''),
  ('aa260153-4c74-41b9-aa80-266b9032cd79', '2027-02-01T08:00:13.000Z', '2027-02-01T08:00:13.000Z', 'settlement', 'business', '2027-02-01', 'USD', 700, NULL, '9f7b04ae-79c0-4a83-bb88-38b3cda48657', 700, NULL, NULL, '6acb92a8-9a6c-474a-8a9a-1471f8d1d8c7', 'a0cdd21a-5291-40e4-89a4-604c3557e19c', NULL, '[{"category_id":"product_sales","project_id":null,"place_id":null,"amount_minor":700}]', '', '');
