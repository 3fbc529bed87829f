-- A database of the first release, with rows in every table. pg-boss migrates its own schema.
SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.activities (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    deck_id uuid,
    date date,
    review_count integer,
    correct_count integer,
    level integer,
    achievement_code text
);
CREATE TABLE public.authorization_codes (
    code_hash text NOT NULL,
    code_challenge text NOT NULL,
    identity jsonb NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.authorization_requests (
    state_hash text NOT NULL,
    provider text NOT NULL,
    nonce text NOT NULL,
    callback_url text NOT NULL,
    app_redirect_uri text NOT NULL,
    app_state text NOT NULL,
    code_challenge text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.card_suspensions (
    user_id uuid NOT NULL,
    card_id uuid NOT NULL,
    is_suspended boolean NOT NULL,
    version integer DEFAULT 1 NOT NULL
);
CREATE TABLE public.card_tombstones (
    card_id uuid NOT NULL,
    deck_id uuid NOT NULL,
    version integer NOT NULL
);
CREATE TABLE public.cards (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    deck_id uuid NOT NULL,
    source_id uuid,
    type text NOT NULL,
    prompt text NOT NULL,
    options text[] NOT NULL,
    correct_index integer,
    answer text NOT NULL,
    explanation text,
    concept text NOT NULL,
    excerpt text,
    page_number integer,
    seconds integer,
    is_edited boolean DEFAULT false NOT NULL,
    "position" integer NOT NULL,
    version integer NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.conversations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    group_id uuid,
    first_user_id uuid,
    second_user_id uuid,
    last_sequence integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    CONSTRAINT conversations_ordered_users CHECK ((first_user_id < second_user_id))
);
CREATE TABLE public.daily_summaries (
    user_id uuid NOT NULL,
    date date NOT NULL,
    review_count integer DEFAULT 0 NOT NULL,
    correct_count integer DEFAULT 0 NOT NULL,
    new_card_count integer DEFAULT 0 NOT NULL,
    study_ms double precision DEFAULT 0 NOT NULL,
    xp integer DEFAULT 0 NOT NULL,
    version integer DEFAULT 1 NOT NULL
);
CREATE TABLE public.deck_subscriptions (
    user_id uuid NOT NULL,
    deck_id uuid NOT NULL
);
CREATE TABLE public.deck_xp_awards (
    deck_id uuid NOT NULL
);
CREATE TABLE public.decks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    title text NOT NULL,
    visibility text DEFAULT 'private'::text NOT NULL,
    color text NOT NULL,
    icon text DEFAULT 'book'::text NOT NULL,
    is_paused boolean DEFAULT false NOT NULL,
    copied_from_deck_id uuid,
    card_count integer DEFAULT 0 NOT NULL,
    version integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    updated_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.follows (
    follower_id uuid NOT NULL,
    followee_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    CONSTRAINT follows_distinct_users CHECK ((follower_id <> followee_id))
);
CREATE TABLE public.generated_concepts (
    source_id uuid NOT NULL,
    concept_key text NOT NULL,
    card_id uuid
);
CREATE TABLE public.group_decks (
    group_id uuid NOT NULL,
    deck_id uuid NOT NULL,
    attached_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.group_invitations (
    group_id uuid NOT NULL,
    invitee_id uuid NOT NULL,
    inviter_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.group_members (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    joined_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.groups (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL,
    refresh_token text
);
CREATE TABLE public.live_answers (
    live_session_id uuid NOT NULL,
    question_index integer NOT NULL,
    user_id uuid NOT NULL,
    text text NOT NULL,
    result text NOT NULL,
    ms_to_answer integer NOT NULL,
    is_announced boolean DEFAULT false NOT NULL
);
CREATE TABLE public.live_participants (
    live_session_id uuid NOT NULL,
    user_id uuid NOT NULL,
    joined_at timestamp(3) with time zone NOT NULL,
    last_seen_at timestamp(3) with time zone NOT NULL,
    left_at timestamp(3) with time zone
);
CREATE TABLE public.live_questions (
    live_session_id uuid NOT NULL,
    question_index integer NOT NULL,
    card_id uuid NOT NULL,
    prompt text NOT NULL,
    options text[] NOT NULL,
    correct_index integer,
    answer text NOT NULL,
    explanation text
);
CREATE TABLE public.live_sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    group_id uuid NOT NULL,
    host_id uuid,
    deck_id uuid,
    state text DEFAULT 'lobby'::text NOT NULL,
    current_index integer DEFAULT 0 NOT NULL,
    question_count integer NOT NULL,
    revealed_count integer DEFAULT 0 NOT NULL,
    question_started_at timestamp(3) with time zone NOT NULL,
    answers_announced_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    version integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.media (
    media_key uuid NOT NULL,
    owner_id uuid,
    kind text NOT NULL,
    content_type text NOT NULL,
    byte_count integer NOT NULL,
    received_byte_count integer DEFAULT 0 NOT NULL,
    is_stored boolean DEFAULT false NOT NULL,
    is_claimed boolean DEFAULT false NOT NULL,
    pdf json,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.messages (
    id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    sequence integer NOT NULL,
    sender_id uuid,
    kind text NOT NULL,
    text text,
    deck_id uuid,
    live_session_id uuid,
    sent_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.password_reset_codes (
    user_id uuid NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.rate_limit_counters (
    key text NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.reactions (
    activity_id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.read_markers (
    conversation_id uuid NOT NULL,
    user_id uuid NOT NULL,
    last_read_sequence integer NOT NULL
);
CREATE TABLE public.realtime_events (
    insertion_order bigint NOT NULL,
    id bigint,
    audience_id uuid NOT NULL,
    payload json NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE SEQUENCE public.realtime_events_insertion_order_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.realtime_events_insertion_order_seq OWNED BY public.realtime_events.insertion_order;
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    reporter_id uuid NOT NULL,
    author_id uuid NOT NULL,
    target_kind text NOT NULL,
    target_id uuid NOT NULL,
    snapshot text NOT NULL,
    reason text NOT NULL,
    details text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.review_logs (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    card_id uuid NOT NULL,
    result text NOT NULL,
    ms_to_answer integer NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    utc_offset_minutes smallint NOT NULL,
    state text NOT NULL,
    ease double precision NOT NULL,
    interval_days double precision NOT NULL,
    reps integer NOT NULL,
    lapses integer NOT NULL
);
CREATE TABLE public.review_states (
    user_id uuid NOT NULL,
    card_id uuid NOT NULL,
    deck_id uuid NOT NULL,
    state text NOT NULL,
    ease double precision NOT NULL,
    interval_days double precision NOT NULL,
    reps integer NOT NULL,
    lapses integer NOT NULL,
    due_at timestamp(3) with time zone NOT NULL,
    last_result text NOT NULL,
    last_reviewed_at timestamp(3) with time zone NOT NULL,
    last_log_id uuid NOT NULL,
    version integer DEFAULT 1 NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    token_hash text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.source_tasks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    source_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    queue_name text NOT NULL,
    "position" integer NOT NULL,
    status text DEFAULT 'waiting'::text NOT NULL,
    input json NOT NULL,
    output json,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.sources (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    deck_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    has_own_deck boolean DEFAULT false NOT NULL,
    first_card_position integer DEFAULT 1 NOT NULL,
    kind text NOT NULL,
    name text NOT NULL,
    url text,
    media_keys uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    byte_count integer DEFAULT 0 NOT NULL,
    page_range json,
    status text NOT NULL,
    progress json,
    extracted_text text DEFAULT ''::text NOT NULL,
    segments json DEFAULT '[]'::json NOT NULL,
    unreadable_page_numbers integer[] DEFAULT '{}'::integer[] NOT NULL,
    failure_code text,
    error text,
    awarded_xp integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    updated_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.user_achievements (
    user_id uuid NOT NULL,
    code text NOT NULL,
    unlocked_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    sign_in_method text DEFAULT 'password'::text NOT NULL,
    password_hash text,
    handle text,
    display_name text DEFAULT ''::text NOT NULL,
    avatar_key text,
    timezone text DEFAULT 'UTC'::text NOT NULL,
    progress_visibility text DEFAULT 'friends'::text NOT NULL,
    review_pace text DEFAULT 'standard'::text NOT NULL,
    xp integer DEFAULT 0 NOT NULL,
    streak_days integer DEFAULT 0 NOT NULL,
    last_study_date date,
    longest_streak_days integer DEFAULT 0 NOT NULL,
    review_count integer DEFAULT 0 NOT NULL,
    sync_version integer DEFAULT 1 NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
ALTER TABLE ONLY public.realtime_events ALTER COLUMN insertion_order SET DEFAULT nextval('public.realtime_events_insertion_order_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '9200ecb98a1e3831caf8b821d431f10b1884bb4977366df2f09afbe1774df186', 1799563542334);
INSERT INTO public.activities VALUES ('19e87f5a-b3b8-4707-8f3f-31c65452c40e', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'deckCreated', '2027-03-01 10:00:00+00', 'a9514210-c913-4695-8b31-5f3c71963662', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.activities VALUES ('c588e081-d41e-4c0e-91e8-424a706e0238', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'achievement', '2027-03-01 10:00:00+00', NULL, NULL, NULL, NULL, NULL, 'first_deck');
INSERT INTO public.activities VALUES ('52180f61-5ce7-4991-8a68-84b453ee3093', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'studied', '2027-03-01 10:00:00+00', 'a9514210-c913-4695-8b31-5f3c71963662', '2027-03-01', 1, 1, NULL, NULL);
INSERT INTO public.activities VALUES ('47fdabf8-4ae2-4d29-a43a-166f21548e23', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'achievement', '2027-03-01 10:00:00+00', NULL, NULL, NULL, NULL, NULL, 'first_live_session');
INSERT INTO public.activities VALUES ('c6138abd-e18e-46f4-b309-d9d122396f4e', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 'studied', '2027-03-01 10:00:00+00', 'a9514210-c913-4695-8b31-5f3c71963662', '2027-03-01', 1, 1, NULL, NULL);
INSERT INTO public.activities VALUES ('b73301ce-4419-4d07-99ab-7bb5611d9f8e', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 'achievement', '2027-03-01 10:00:00+00', NULL, NULL, NULL, NULL, NULL, 'first_live_session');
INSERT INTO public.activities VALUES ('73ae99e4-b546-44a9-9b9b-1ea18b6010c6', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'deckCreated', '2027-03-01 10:00:00+00', '626db13b-53af-4e3e-af9e-4742c86a2436', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.activities VALUES ('3e7e5c90-ca3a-442e-bbf6-6f2237358146', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'deckCreated', '2027-03-01 10:00:00+00', '0a063964-12b5-4eb6-bda6-470dc53a4b0c', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.authorization_codes VALUES ('code-hash', 'code-challenge', '{"email": "kim@example.com", "issuer": "https://accounts.google.com", "subject": "subject-2", "provider": "google", "displayName": "Kim"}', '2027-03-01 10:02:00+00');
INSERT INTO public.authorization_requests VALUES ('state-hash', 'google', 'nonce', 'https://riffle.example/auth/oauth/callback', 'riffle://oauth', 'app-state', 'code-challenge', '2027-03-01 10:15:00+00');
INSERT INTO public.blocks VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', 'b4d4ac29-3862-4971-957a-e6b2e206682f', '2027-01-10 07:00:58.224+00');
INSERT INTO public.card_suspensions VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', 'd0f75d0b-e9aa-4c1d-a695-99aa2eba8d51', true, 4);
INSERT INTO public.card_tombstones VALUES ('531e5801-f75b-4466-b32a-87fcb748dcbf', 'a9514210-c913-4695-8b31-5f3c71963662', 4);
INSERT INTO public.cards VALUES ('3c9cb3c0-f1cf-4181-bf43-04bd539a65db', 'a9514210-c913-4695-8b31-5f3c71963662', NULL, 'mcq', 'Where is ribosomal RNA made?', '{Cytosol,Nucleolus}', 1, 'Nucleolus', 'It builds ribosomal subunits.', 'nucleolus', NULL, NULL, NULL, false, 1, 1, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('78e566b0-6fb4-40ff-bb23-c8f8d984dc26', 'a9514210-c913-4695-8b31-5f3c71963662', NULL, 'mcq', 'Where is ribosomal RNA made?', '{Cytosol,Nucleolus}', 1, 'Nucleolus', 'It builds ribosomal subunits.', 'nucleolus', NULL, NULL, NULL, false, 2, 2, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('d0f75d0b-e9aa-4c1d-a695-99aa2eba8d51', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'flash', 'What is the lithosphere?', '{}', NULL, 'The rigid outer shell of the Earth, made of the crust and the top of the mantle.', 'The asthenosphere is the hot, slowly flowing layer of the mantle on which the plates ride.', 'lithosphere', 'The lithosphere is the rigid outer shell of the Earth, made of the crust and the top of the mantle.', NULL, NULL, false, 1, 41, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('3c9f240a-69b7-4898-a788-a7bec78581a1', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'short', 'In what year did Alfred Wegener propose continental drift?', '{}', NULL, '1912', 'Alfred Wegener proposed continental drift in 1912, but he could not explain what moved the continents.', 'continental drift', 'Alfred Wegener proposed continental drift in 1912, but he could not explain what moved the continents.', NULL, NULL, false, 2, 42, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('c61509e5-3e79-4ca2-9470-fb9fb2c9af1c', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'short', 'What is the term for a zone where two plates move apart and new crust forms?', '{}', NULL, 'divergent boundary', 'A convergent boundary is a zone where two plates collide.', 'divergent boundary', 'A divergent boundary is a zone where two plates move apart and new crust forms.', NULL, NULL, false, 3, 43, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('65070136-5cfe-47af-8e6b-9421f7124c9c', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'flash', 'What is a convergent boundary?', '{}', NULL, 'A zone where two plates collide.', 'A divergent boundary is a zone where two plates move apart and new crust forms.', 'convergent boundary', 'A convergent boundary is a zone where two plates collide.', NULL, NULL, false, 4, 44, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('cb4e7f45-5da2-4252-b6e1-11c94371ec6f', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'mcq', 'Which term refers to a fracture along which two plates slide past each other?', '{"Convergent boundary","Divergent boundary","Ocean trench","Transform fault"}', 3, 'Transform fault', 'Subduction is the process in which a dense oceanic plate sinks beneath a lighter plate.', 'transform fault', 'A transform fault is a fracture along which two plates slide past each other.', NULL, NULL, false, 5, 45, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('a06685f9-0f5f-4315-b340-77bab502b8ed', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'mcq', 'Which term refers to the process in which a dense oceanic plate sinks beneath a lighter plate?', '{Liquefaction,"Seafloor spreading",Subduction,Viscosity}', 2, 'Subduction', 'An ocean trench is a long, deep depression in the sea floor above a sinking plate.', 'subduction', 'Subduction is the process in which a dense oceanic plate sinks beneath a lighter plate.', NULL, NULL, false, 6, 46, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('2d85bfa9-8744-4f16-8258-836b0ce36d65', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'flash', 'What is an ocean trench?', '{}', NULL, 'A long, deep depression in the sea floor above a sinking plate.', 'Seafloor spreading is the creation of new oceanic crust at a mid-ocean ridge.', 'ocean trench', 'An ocean trench is a long, deep depression in the sea floor above a sinking plate.', NULL, NULL, false, 7, 47, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('0ade59dd-e4cc-4c84-b1b5-ecc49a62cdf6', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'mcq', 'Which term refers to the creation of new oceanic crust at a mid-ocean ridge?', '{Liquefaction,"Seafloor spreading",Subduction,Viscosity}', 1, 'Seafloor spreading', 'An ocean trench is a long, deep depression in the sea floor above a sinking plate.', 'seafloor spreading', 'Seafloor spreading is the creation of new oceanic crust at a mid-ocean ridge.', NULL, NULL, false, 8, 48, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('27cbbbb6-7334-4996-98df-d39f24ef3a46', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'short', 'What do we call a sudden release of energy stored in strained rock?', '{}', NULL, 'earthquake', 'The focus is the point underground at which the rock first breaks.', 'earthquake', 'An earthquake is a sudden release of energy stored in strained rock.', NULL, NULL, false, 9, 49, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('5166b9e0-0a08-4837-a72f-d43ec3962d67', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'flash', 'What is the focus?', '{}', NULL, 'The point underground at which the rock first breaks.', 'The epicenter is the point on the surface directly above that break.', 'focus', 'The focus is the point underground at which the rock first breaks.', NULL, NULL, false, 10, 50, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('9db82bcc-6952-49ef-92ea-d5eb01c14655', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'mcq', 'Which instrument records the shaking of the ground?', '{Earthquake,Hotspot,Seismograph,Tsunami}', 2, 'Seismograph', 'A tsunami is a series of long sea waves caused by a sudden movement of the sea floor.', 'seismograph', 'A seismograph is an instrument that records the shaking of the ground.', NULL, NULL, false, 11, 51, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('b388693b-2795-43c2-adba-cc42af050015', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'mcq', 'Which term refers to a series of long sea waves caused by a sudden movement of the sea floor?', '{Earthquake,Hotspot,Seismograph,Tsunami}', 3, 'Tsunami', 'Liquefaction is the loss of strength in wet, loose soil during strong shaking.', 'tsunami', 'A tsunami is a series of long sea waves caused by a sudden movement of the sea floor.', NULL, NULL, false, 12, 52, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('ed10242e-ee36-4deb-b3bf-3d90d01bd5b8', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'flash', 'What is liquefaction?', '{}', NULL, 'The loss of strength in wet, loose soil during strong shaking.', 'A tsunami is a series of long sea waves caused by a sudden movement of the sea floor.', 'liquefaction', 'Liquefaction is the loss of strength in wet, loose soil during strong shaking.', NULL, NULL, false, 13, 53, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('eb3f4899-e9d2-4ddb-8857-2348b575747f', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'short', 'What is the term for a place where a plume of hot mantle melts through the middle of a plate?', '{}', NULL, 'hotspot', 'A caldera is a large basin that forms when a volcano collapses into its emptied chamber.', 'hotspot', 'A hotspot is a place where a plume of hot mantle melts through the middle of a plate.', NULL, NULL, false, 14, 54, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('b5321b36-0bcf-41e2-aecc-3fc81d3c0307', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'mcq', 'Which large basin forms when a volcano collapses into its emptied chamber?', '{Caldera,Earthquake,Hotspot,Stratovolcano}', 0, 'Caldera', 'A shield volcano is a broad, gently sloping mountain built by runny eruptions.', 'caldera', 'A caldera is a large basin that forms when a volcano collapses into its emptied chamber.', NULL, NULL, false, 15, 55, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('d7ada927-a68e-4eb8-b04e-78cd3de33bf9', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'flash', 'What is a stratovolcano?', '{}', NULL, 'A steep cone built from alternating layers of ash and hardened flows.', 'Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is.', 'stratovolcano', 'A stratovolcano is a steep cone built from alternating layers of ash and hardened flows.', NULL, NULL, false, 16, 56, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('f1fa713c-5035-4768-84b3-401face66add', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'mcq', 'Which term refers to the resistance of a liquid to flowing?', '{Liquefaction,"Seafloor spreading",Subduction,Viscosity}', 3, 'Viscosity', 'Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is.', 'viscosity', 'Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is.', NULL, NULL, false, 17, 57, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('09aa69a4-55de-4b22-a902-cf4de21e0622', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'short', 'What is the term for a fast mudflow of ash and water that runs down a river valley?', '{}', NULL, 'lahar', 'Pumice is a pale rock so full of gas bubbles that it floats on water.', 'lahar', 'A lahar is a fast mudflow of ash and water that runs down a river valley.', NULL, NULL, false, 18, 58, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('597a726b-9910-44f0-96e8-d90fff1493fc', '626db13b-53af-4e3e-af9e-4742c86a2436', '2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'flash', 'What is pumice?', '{}', NULL, 'A pale rock so full of gas bubbles that it floats on water.', 'A lahar is a fast mudflow of ash and water that runs down a river valley.', 'pumice', 'Pumice is a pale rock so full of gas bubbles that it floats on water.', NULL, NULL, false, 19, 59, '2027-03-01 10:00:00+00');
INSERT INTO public.conversations VALUES ('f3920b49-e88e-4f1b-a328-3fbac8cba32b', 'f07b0213-9fab-43b5-b5d6-e405402f1788', NULL, NULL, 1, '2027-01-10 07:00:55.823+00');
INSERT INTO public.conversations VALUES ('bf8fe351-5d2b-4815-970a-dfc860e4f199', NULL, '49c6b748-85b0-4bcb-b477-9380a140acb1', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 1, '2027-01-10 07:00:58.153+00');
INSERT INTO public.daily_summaries VALUES ('b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '2027-03-01', 1, 1, 1, 0, 10, 2);
INSERT INTO public.daily_summaries VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', '2027-03-01', 1, 1, 1, 0, 60, 3);
INSERT INTO public.deck_subscriptions VALUES ('b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 'a9514210-c913-4695-8b31-5f3c71963662');
INSERT INTO public.deck_xp_awards VALUES ('626db13b-53af-4e3e-af9e-4742c86a2436');
INSERT INTO public.decks VALUES ('626db13b-53af-4e3e-af9e-4742c86a2436', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'Geology', 'private', 'blue', 'book', false, NULL, 19, 59, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.decks VALUES ('0a063964-12b5-4eb6-bda6-470dc53a4b0c', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'Geology', 'private', 'violet', 'book', false, NULL, 0, 40, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.decks VALUES ('a9514210-c913-4695-8b31-5f3c71963662', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'Cell Biology', 'friends', 'mint', 'book', false, NULL, 2, 4, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.follows VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '2027-01-10 07:00:56.018+00');
INSERT INTO public.follows VALUES ('b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '49c6b748-85b0-4bcb-b477-9380a140acb1', '2027-01-10 07:00:56.02+00');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'lithosphere', 'd0f75d0b-e9aa-4c1d-a695-99aa2eba8d51');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'continental drift', '3c9f240a-69b7-4898-a788-a7bec78581a1');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'divergent boundary', 'c61509e5-3e79-4ca2-9470-fb9fb2c9af1c');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'convergent boundary', '65070136-5cfe-47af-8e6b-9421f7124c9c');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'transform fault', 'cb4e7f45-5da2-4252-b6e1-11c94371ec6f');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'subduction', 'a06685f9-0f5f-4315-b340-77bab502b8ed');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'ocean trench', '2d85bfa9-8744-4f16-8258-836b0ce36d65');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'seafloor spreading', '0ade59dd-e4cc-4c84-b1b5-ecc49a62cdf6');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'earthquake', '27cbbbb6-7334-4996-98df-d39f24ef3a46');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'foci', '5166b9e0-0a08-4837-a72f-d43ec3962d67');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'seismograph', '9db82bcc-6952-49ef-92ea-d5eb01c14655');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'tsunami', 'b388693b-2795-43c2-adba-cc42af050015');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'liquefaction', 'ed10242e-ee36-4deb-b3bf-3d90d01bd5b8');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'hotspot', 'eb3f4899-e9d2-4ddb-8857-2348b575747f');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'caldera', 'b5321b36-0bcf-41e2-aecc-3fc81d3c0307');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'stratovolcano', 'd7ada927-a68e-4eb8-b04e-78cd3de33bf9');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'viscosity', 'f1fa713c-5035-4768-84b3-401face66add');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'lahar', '09aa69a4-55de-4b22-a902-cf4de21e0622');
INSERT INTO public.generated_concepts VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', 'pumice', '597a726b-9910-44f0-96e8-d90fff1493fc');
INSERT INTO public.group_decks VALUES ('f07b0213-9fab-43b5-b5d6-e405402f1788', 'a9514210-c913-4695-8b31-5f3c71963662', '2027-01-10 07:00:55.841+00');
INSERT INTO public.group_invitations VALUES ('f07b0213-9fab-43b5-b5d6-e405402f1788', '67514956-90fb-43cb-b7a6-dd3d131643c2', '49c6b748-85b0-4bcb-b477-9380a140acb1', '2027-03-01 10:00:00+00');
INSERT INTO public.group_members VALUES ('f07b0213-9fab-43b5-b5d6-e405402f1788', '49c6b748-85b0-4bcb-b477-9380a140acb1', '2027-03-01 10:00:00+00');
INSERT INTO public.group_members VALUES ('f07b0213-9fab-43b5-b5d6-e405402f1788', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '2027-03-01 10:00:00+00');
INSERT INTO public.group_members VALUES ('f07b0213-9fab-43b5-b5d6-e405402f1788', 'd0eceea8-3bd1-4c0d-9894-0b462702eafc', '2027-03-01 10:00:00+00');
INSERT INTO public.groups VALUES ('f07b0213-9fab-43b5-b5d6-e405402f1788', 'Bio 101 crew', '49c6b748-85b0-4bcb-b477-9380a140acb1', '2027-01-10 07:00:55.82+00');
INSERT INTO public.identities VALUES ('https://appleid.apple.com', 'subject-1', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', NULL);
INSERT INTO public.live_answers VALUES ('13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', 0, '49c6b748-85b0-4bcb-b477-9380a140acb1', 'Nucleolus', 'good', 0, false);
INSERT INTO public.live_answers VALUES ('13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', 0, 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 'Nucleolus', 'good', 0, false);
INSERT INTO public.live_participants VALUES ('13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', '49c6b748-85b0-4bcb-b477-9380a140acb1', '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00', NULL);
INSERT INTO public.live_participants VALUES ('13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00', NULL);
INSERT INTO public.live_questions VALUES ('13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', 0, '3c9cb3c0-f1cf-4181-bf43-04bd539a65db', 'Where is ribosomal RNA made?', '{Nucleolus,Cytosol}', 0, 'Nucleolus', 'It builds ribosomal subunits.');
INSERT INTO public.live_questions VALUES ('13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', 1, '78e566b0-6fb4-40ff-bb23-c8f8d984dc26', 'Where is ribosomal RNA made?', '{Nucleolus,Cytosol}', 0, 'Nucleolus', 'It builds ribosomal subunits.');
INSERT INTO public.live_sessions VALUES ('13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', 'f07b0213-9fab-43b5-b5d6-e405402f1788', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'a9514210-c913-4695-8b31-5f3c71963662', 'reveal', 0, 2, 1, '2027-03-01 10:00:00+00', '2027-01-10 07:00:55.876+00', 6, '2027-03-01 10:00:00+00');
INSERT INTO public.media VALUES ('87ddcefa-dcbf-4a7e-b838-b3af2b1f12e5', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'image', 'image/jpeg', 296, 296, true, true, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.media VALUES ('3ea1ab00-f90c-407e-9276-10aec6407930', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'image', 'image/jpeg', 807, 807, true, true, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.media VALUES ('0fafb5e4-6226-483b-812f-fe6a5767d3e1', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'image', 'image/webp', 324, 0, true, true, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.messages VALUES ('1f2a4c57-1e0e-443f-8316-f5c4d36b862f', 'f3920b49-e88e-4f1b-a328-3fbac8cba32b', 1, '49c6b748-85b0-4bcb-b477-9380a140acb1', 'liveSession', NULL, NULL, '13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', '2027-03-01 10:00:00+00');
INSERT INTO public.messages VALUES ('d95bfb89-75e5-42b7-bf0b-16039588afe9', 'bf8fe351-5d2b-4815-970a-dfc860e4f199', 1, '49c6b748-85b0-4bcb-b477-9380a140acb1', 'text', 'See you at noon', NULL, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.password_reset_codes VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', '$argon2id$v=19$m=19456,t=2,p=1$/msOLovyyd3jQs4vdrQsHQ$doV7C+u4vEUqXepzTvEr4zfpB7XkPKZtdh/geWRzV3w', 0, '2027-03-01 10:00:00+00');
INSERT INTO public.rate_limit_counters VALUES ('liveSessionStart:ubRPHbaj8n93fl0KVsf9OQFHoMhgPy_tWRkaN9cU4u0', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('liveCommand:ubRPHbaj8n93fl0KVsf9OQFHoMhgPy_tWRkaN9cU4u0', 2, 0);
INSERT INTO public.rate_limit_counters VALUES ('liveCommand:Pdkt_u517HutvgTjuib4GhVy8_WMFVtUrcoPkKplBkc', 2, 0);
INSERT INTO public.rate_limit_counters VALUES ('import:ubRPHbaj8n93fl0KVsf9OQFHoMhgPy_tWRkaN9cU4u0', 2, 0);
INSERT INTO public.rate_limit_counters VALUES ('upload:ubRPHbaj8n93fl0KVsf9OQFHoMhgPy_tWRkaN9cU4u0', 3, 0);
INSERT INTO public.rate_limit_counters VALUES ('message:ubRPHbaj8n93fl0KVsf9OQFHoMhgPy_tWRkaN9cU4u0', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('groupInvitation:ubRPHbaj8n93fl0KVsf9OQFHoMhgPy_tWRkaN9cU4u0', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('report:ubRPHbaj8n93fl0KVsf9OQFHoMhgPy_tWRkaN9cU4u0', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('socialAction:Pdkt_u517HutvgTjuib4GhVy8_WMFVtUrcoPkKplBkc', 1, 0);
INSERT INTO public.reactions VALUES ('c588e081-d41e-4c0e-91e8-424a706e0238', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '2027-03-01 10:00:00+00');
INSERT INTO public.read_markers VALUES ('f3920b49-e88e-4f1b-a328-3fbac8cba32b', '49c6b748-85b0-4bcb-b477-9380a140acb1', 1);
INSERT INTO public.read_markers VALUES ('bf8fe351-5d2b-4815-970a-dfc860e4f199', '49c6b748-85b0-4bcb-b477-9380a140acb1', 1);
INSERT INTO public.realtime_events VALUES (1, 1, 'f3920b49-e88e-4f1b-a328-3fbac8cba32b', '{"type":"message","message":{"id":"1f2a4c57-1e0e-443f-8316-f5c4d36b862f","conversationId":"f3920b49-e88e-4f1b-a328-3fbac8cba32b","sequence":1,"senderId":"49c6b748-85b0-4bcb-b477-9380a140acb1","kind":"liveSession","text":null,"deckId":null,"liveSessionId":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","sentAt":"2027-03-01T10:00:00.000Z","sender":{"id":"49c6b748-85b0-4bcb-b477-9380a140acb1","handle":"user_ebb1d416b50b","displayName":"user_ebb1d416b50b","avatarKey":null}}}', '2027-01-10 07:00:55.876+00');
INSERT INTO public.realtime_events VALUES (2, 2, 'f07b0213-9fab-43b5-b5d6-e405402f1788', '{"type":"advance","summary":{"id":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","groupId":"f07b0213-9fab-43b5-b5d6-e405402f1788","groupName":"Bio 101 crew","deckId":"a9514210-c913-4695-8b31-5f3c71963662","deckTitle":"Cell Biology","deckColor":"mint","deckIcon":"book","hostId":"49c6b748-85b0-4bcb-b477-9380a140acb1","state":"lobby","currentIndex":0,"questionCount":2},"liveSessionId":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","version":1}', '2027-01-10 07:00:55.876+00');
INSERT INTO public.realtime_events VALUES (3, 3, '13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', '{"type":"join","participant":{"person":{"id":"49c6b748-85b0-4bcb-b477-9380a140acb1","handle":"user_ebb1d416b50b","displayName":"user_ebb1d416b50b","avatarKey":null},"isPresent":true},"hostId":"49c6b748-85b0-4bcb-b477-9380a140acb1","liveSessionId":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","version":2}', '2027-01-10 07:00:55.876+00');
INSERT INTO public.realtime_events VALUES (4, 4, '13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', '{"type":"join","participant":{"person":{"id":"b82c6722-9e0f-4bcc-9def-988ec4f72ee6","handle":"user_23a9ac2cd0b4","displayName":"user_23a9ac2cd0b4","avatarKey":null},"isPresent":true},"hostId":"49c6b748-85b0-4bcb-b477-9380a140acb1","liveSessionId":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","version":3}', '2027-01-10 07:00:55.918+00');
INSERT INTO public.realtime_events VALUES (5, 5, 'f07b0213-9fab-43b5-b5d6-e405402f1788', '{"type":"advance","summary":{"id":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","groupId":"f07b0213-9fab-43b5-b5d6-e405402f1788","groupName":"Bio 101 crew","deckId":"a9514210-c913-4695-8b31-5f3c71963662","deckTitle":"Cell Biology","deckColor":"mint","deckIcon":"book","hostId":"49c6b748-85b0-4bcb-b477-9380a140acb1","state":"question","currentIndex":0,"questionCount":2},"liveSessionId":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","version":4}', '2027-01-10 07:00:55.933+00');
INSERT INTO public.realtime_events VALUES (6, 6, '13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', '{"type":"question","question":{"index":0,"prompt":"Where is ribosomal RNA made?","options":["Nucleolus","Cytosol"],"deadlineAt":"2027-03-01T10:00:30.000Z"},"liveSessionId":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","version":5}', '2027-01-10 07:00:55.933+00');
INSERT INTO public.realtime_events VALUES (7, 7, '13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f', '{"type":"reveal","reveal":{"correctIndex":0,"answer":"Nucleolus","explanation":"It builds ribosomal subunits.","answers":[{"userId":"49c6b748-85b0-4bcb-b477-9380a140acb1","text":"Nucleolus","result":"good","msToAnswer":0},{"userId":"b82c6722-9e0f-4bcc-9def-988ec4f72ee6","text":"Nucleolus","result":"good","msToAnswer":0}],"unansweredUserIds":[]},"scores":[{"userId":"49c6b748-85b0-4bcb-b477-9380a140acb1","rank":1,"correctCount":1,"xp":10},{"userId":"b82c6722-9e0f-4bcc-9def-988ec4f72ee6","rank":1,"correctCount":1,"xp":10}],"liveSessionId":"13ef25d9-a1ad-4ea9-81ef-fb5ec4394c5f","version":6}', '2027-01-10 07:00:56.07+00');
INSERT INTO public.realtime_events VALUES (8, 8, 'bf8fe351-5d2b-4815-970a-dfc860e4f199', '{"type":"message","message":{"id":"d95bfb89-75e5-42b7-bf0b-16039588afe9","conversationId":"bf8fe351-5d2b-4815-970a-dfc860e4f199","sequence":1,"senderId":"49c6b748-85b0-4bcb-b477-9380a140acb1","kind":"text","text":"See you at noon","deckId":null,"liveSessionId":null,"sentAt":"2027-03-01T10:00:00.000Z","sender":{"id":"49c6b748-85b0-4bcb-b477-9380a140acb1","handle":"user_ebb1d416b50b","displayName":"user_ebb1d416b50b","avatarKey":"0fafb5e4-6226-483b-812f-fe6a5767d3e1"}}}', '2027-01-10 07:00:58.169+00');
INSERT INTO public.realtime_events VALUES (9, 9, 'f07b0213-9fab-43b5-b5d6-e405402f1788', '{"type":"refresh","topics":["groups","conversations","live-sessions"]}', '2027-01-10 07:00:58.201+00');
INSERT INTO public.realtime_events VALUES (10, 10, '67514956-90fb-43cb-b7a6-dd3d131643c2', '{"type":"refresh","topics":["groups","conversations","live-sessions"]}', '2027-01-10 07:00:58.201+00');
INSERT INTO public.realtime_events VALUES (11, 11, '49c6b748-85b0-4bcb-b477-9380a140acb1', '{"type":"refresh","topics":["people","conversations","groups"]}', '2027-01-10 07:00:58.224+00');
INSERT INTO public.realtime_events VALUES (12, 12, 'b4d4ac29-3862-4971-957a-e6b2e206682f', '{"type":"refresh","topics":["people","conversations","groups"]}', '2027-01-10 07:00:58.224+00');
INSERT INTO public.realtime_events VALUES (13, 13, '49c6b748-85b0-4bcb-b477-9380a140acb1', '{"type":"refresh","topics":["people"]}', '2027-01-10 07:00:58.243+00');
INSERT INTO public.reports VALUES ('2c90d235-1f1c-48af-83bd-c5b14c634050', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'b4d4ac29-3862-4971-957a-e6b2e206682f', 'user', 'b4d4ac29-3862-4971-957a-e6b2e206682f', 'user_28de8700acd7 (@user_28de8700acd7)', 'spam', '', '2027-03-01 10:00:00+00');
INSERT INTO public.review_logs VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', 'db08819d-7920-4b74-a976-f743bc040a8a', '3c9cb3c0-f1cf-4181-bf43-04bd539a65db', 'good', 0, '2027-03-01 10:00:00+00', 0, 'review', 2.5, 1, 1, 0);
INSERT INTO public.review_logs VALUES ('b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '56716310-7350-4c06-ba5e-33c79de2602c', '3c9cb3c0-f1cf-4181-bf43-04bd539a65db', 'good', 0, '2027-03-01 10:00:00+00', 0, 'review', 2.5, 1, 1, 0);
INSERT INTO public.review_states VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', '3c9cb3c0-f1cf-4181-bf43-04bd539a65db', 'a9514210-c913-4695-8b31-5f3c71963662', 'review', 2.5, 1, 1, 0, '2027-03-02 10:00:00+00', 'good', '2027-03-01 10:00:00+00', 'db08819d-7920-4b74-a976-f743bc040a8a', 2);
INSERT INTO public.review_states VALUES ('b82c6722-9e0f-4bcc-9def-988ec4f72ee6', '3c9cb3c0-f1cf-4181-bf43-04bd539a65db', 'a9514210-c913-4695-8b31-5f3c71963662', 'review', 2.5, 1, 1, 0, '2027-03-02 10:00:00+00', 'good', '2027-03-01 10:00:00+00', '56716310-7350-4c06-ba5e-33c79de2602c', 2);
INSERT INTO public.sessions VALUES ('7b78304b-ee18-4546-bb9d-d96c7bee0468', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'qhejMDaZ1kOj-SiFACG3E1iK1BBHe_Uud6zHTZuEz4c', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('a66c12eb-4122-4e6a-93e8-149720094cc8', 'b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 'sC54gmJG6IwRfm0Iege6KoFaUfVN8KLFNjRlPx6whp0', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('bbb3b600-85ed-4ac1-a073-db551b509569', 'd0eceea8-3bd1-4c0d-9894-0b462702eafc', 'e_-c_Llt6n9JRJD5oahZp6u04pijHrSURjYdCRYKuUo', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('7b63d919-66de-40b4-80e7-5663f25776ac', 'b4d4ac29-3862-4971-957a-e6b2e206682f', 'aTTyxTwbm0YAJRh6lFJxXyMmX-hbwz5uhCzjNEyumbg', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('ab92aa13-94c6-4da8-b3ea-3a691e24a5df', '67514956-90fb-43cb-b7a6-dd3d131643c2', 'csYs_D71UYriB144n9q4WvYUAMkrmru7ltAxTXHevXI', '2027-08-28 10:00:00+00');
INSERT INTO public.source_tasks VALUES ('5b749d9d-fbaa-4d7c-8bd6-dc975220af1b', '7c05ed3b-c57b-404c-ac7f-d212a74b878b', '49c6b748-85b0-4bcb-b477-9380a140acb1', 'source-recognition', 0, 'queued', '{"step":"recognizePage","mediaKey":"87ddcefa-dcbf-4a7e-b838-b3af2b1f12e5","pageNumber":1}', NULL, '2027-01-10 07:00:58.042+00');
INSERT INTO public.sources VALUES ('2a4e1fda-6efe-46fd-9999-bc0a8e6bd566', '626db13b-53af-4e3e-af9e-4742c86a2436', '49c6b748-85b0-4bcb-b477-9380a140acb1', true, 1, 'note', '', NULL, '{}', 0, NULL, 'ready', NULL, '# Plate tectonics

The lithosphere is the rigid outer shell of the Earth, made of the crust and the top of the mantle. The asthenosphere is the hot, slowly flowing layer of the mantle on which the plates ride. Alfred Wegener proposed continental drift in 1912, but he could not explain what moved the continents.

## Plate boundaries

A divergent boundary is a zone where two plates move apart and new crust forms. A convergent boundary is a zone where two plates collide. A transform fault is a fracture along which two plates slide past each other. Subduction is the process in which a dense oceanic plate sinks beneath a lighter plate. An ocean trench is a long, deep depression in the sea floor above a sinking plate. Seafloor spreading is the creation of new oceanic crust at a mid-ocean ridge.

## Earthquakes

An earthquake is a sudden release of energy stored in strained rock. The focus is the point underground at which the rock first breaks. The epicenter is the point on the surface directly above that break. A seismograph is an instrument that records the shaking of the ground. A tsunami is a series of long sea waves caused by a sudden movement of the sea floor. Liquefaction is the loss of strength in wet, loose soil during strong shaking.

## Volcanoes

Magma is molten rock that lies beneath the surface. Lava is molten rock that has erupted onto the surface. A hotspot is a place where a plume of hot mantle melts through the middle of a plate. A caldera is a large basin that forms when a volcano collapses into its emptied chamber. A shield volcano is a broad, gently sloping mountain built by runny eruptions. A stratovolcano is a steep cone built from alternating layers of ash and hardened flows. Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is. A lahar is a fast mudflow of ash and water that runs down a river valley. Pumice is a pale rock so full of gas bubbles that it floats on water.', '[]', '{}', NULL, NULL, 50, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.sources VALUES ('7c05ed3b-c57b-404c-ac7f-d212a74b878b', '0a063964-12b5-4eb6-bda6-470dc53a4b0c', '49c6b748-85b0-4bcb-b477-9380a140acb1', true, 1, 'photo', '', NULL, '{87ddcefa-dcbf-4a7e-b838-b3af2b1f12e5}', 296, NULL, 'extracting', '{"unit":"pages","completed":0,"total":1}', '', '[]', '{}', NULL, NULL, 0, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.user_achievements VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', 'first_deck', '2027-03-01 10:00:00+00');
INSERT INTO public.user_achievements VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', 'first_live_session', '2027-03-01 10:00:00+00');
INSERT INTO public.user_achievements VALUES ('b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 'first_live_session', '2027-03-01 10:00:00+00');
INSERT INTO public.users VALUES ('d0eceea8-3bd1-4c0d-9894-0b462702eafc', 'user_21d32b6d4ee6@example.com', 'password', NULL, 'user_21d32b6d4ee6', 'user_21d32b6d4ee6', NULL, 'UTC', 'friends', 'standard', 0, 0, NULL, 0, 0, 1, '2027-01-10 07:00:55.818+00');
INSERT INTO public.users VALUES ('b4d4ac29-3862-4971-957a-e6b2e206682f', 'user_28de8700acd7@example.com', 'password', NULL, 'user_28de8700acd7', 'user_28de8700acd7', NULL, 'UTC', 'friends', 'standard', 0, 0, NULL, 0, 0, 1, '2027-01-10 07:00:55.939+00');
INSERT INTO public.users VALUES ('67514956-90fb-43cb-b7a6-dd3d131643c2', 'user_77bc3649b955@example.com', 'password', NULL, 'user_77bc3649b955', 'user_77bc3649b955', NULL, 'UTC', 'friends', 'standard', 0, 0, NULL, 0, 0, 1, '2027-01-10 07:00:55.941+00');
INSERT INTO public.users VALUES ('49c6b748-85b0-4bcb-b477-9380a140acb1', 'sam@example.com', 'password', '$argon2id$v=19$m=19456,t=2,p=1$/msOLovyyd3jQs4vdrQsHQ$doV7C+u4vEUqXepzTvEr4zfpB7XkPKZtdh/geWRzV3w', 'sam', 'Sam', '0fafb5e4-6226-483b-812f-fe6a5767d3e1', 'UTC', 'friends', 'standard', 60, 0, NULL, 0, 1, 4, '2027-01-10 07:00:55.809+00');
INSERT INTO public.users VALUES ('b82c6722-9e0f-4bcc-9def-988ec4f72ee6', 'user_23a9ac2cd0b4@example.com', 'apple', NULL, 'user_23a9ac2cd0b4', 'user_23a9ac2cd0b4', NULL, 'UTC', 'friends', 'standard', 10, 0, NULL, 0, 1, 2, '2027-01-10 07:00:55.815+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.realtime_events_insertion_order_seq', 13, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT activities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.authorization_codes
    ADD CONSTRAINT authorization_codes_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.authorization_requests
    ADD CONSTRAINT authorization_requests_pkey PRIMARY KEY (state_hash);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_blocked_id_pk PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.card_suspensions
    ADD CONSTRAINT card_suspensions_card_id_user_id_pk PRIMARY KEY (card_id, user_id);
ALTER TABLE ONLY public.card_tombstones
    ADD CONSTRAINT card_tombstones_pkey PRIMARY KEY (card_id);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_groupId_unique" UNIQUE (group_id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_user_pair UNIQUE (first_user_id, second_user_id);
ALTER TABLE ONLY public.daily_summaries
    ADD CONSTRAINT daily_summaries_user_id_date_pk PRIMARY KEY (user_id, date);
ALTER TABLE ONLY public.deck_subscriptions
    ADD CONSTRAINT deck_subscriptions_user_id_deck_id_pk PRIMARY KEY (user_id, deck_id);
ALTER TABLE ONLY public.deck_xp_awards
    ADD CONSTRAINT deck_xp_awards_pkey PRIMARY KEY (deck_id);
ALTER TABLE ONLY public.decks
    ADD CONSTRAINT decks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_follower_id_followee_id_pk PRIMARY KEY (follower_id, followee_id);
ALTER TABLE ONLY public.generated_concepts
    ADD CONSTRAINT generated_concepts_source_id_concept_key_pk PRIMARY KEY (source_id, concept_key);
ALTER TABLE ONLY public.group_decks
    ADD CONSTRAINT group_decks_group_id_deck_id_pk PRIMARY KEY (group_id, deck_id);
ALTER TABLE ONLY public.group_invitations
    ADD CONSTRAINT group_invitations_group_id_invitee_id_pk PRIMARY KEY (group_id, invitee_id);
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_user_id_pk PRIMARY KEY (group_id, user_id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_issuer_subject_pk PRIMARY KEY (issuer, subject);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT "identities_userId_unique" UNIQUE (user_id);
ALTER TABLE ONLY public.live_answers
    ADD CONSTRAINT live_answers_live_session_id_question_index_user_id_pk PRIMARY KEY (live_session_id, question_index, user_id);
ALTER TABLE ONLY public.live_participants
    ADD CONSTRAINT live_participants_live_session_id_user_id_pk PRIMARY KEY (live_session_id, user_id);
ALTER TABLE ONLY public.live_questions
    ADD CONSTRAINT live_questions_live_session_id_question_index_pk PRIMARY KEY (live_session_id, question_index);
ALTER TABLE ONLY public.live_sessions
    ADD CONSTRAINT live_sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (media_key);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_sequence UNIQUE (conversation_id, sequence);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.password_reset_codes
    ADD CONSTRAINT password_reset_codes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.rate_limit_counters
    ADD CONSTRAINT rate_limit_counters_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_activity_id_user_id_pk PRIMARY KEY (activity_id, user_id);
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_conversation_id_user_id_pk PRIMARY KEY (conversation_id, user_id);
ALTER TABLE ONLY public.realtime_events
    ADD CONSTRAINT realtime_events_id_unique UNIQUE (id);
ALTER TABLE ONLY public.realtime_events
    ADD CONSTRAINT realtime_events_pkey PRIMARY KEY (insertion_order);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT "reports_reporterId_targetId_unique" UNIQUE (reporter_id, target_id);
ALTER TABLE ONLY public.review_logs
    ADD CONSTRAINT review_logs_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.review_states
    ADD CONSTRAINT review_states_card_id_user_id_pk PRIMARY KEY (card_id, user_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_tokenHash_unique" UNIQUE (token_hash);
ALTER TABLE ONLY public.source_tasks
    ADD CONSTRAINT source_tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sources
    ADD CONSTRAINT sources_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.user_achievements
    ADD CONSTRAINT user_achievements_user_id_code_pk PRIMARY KEY (user_id, code);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_handle_unique UNIQUE (handle);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE UNIQUE INDEX activities_deck_id_user_id_date_index ON public.activities USING btree (deck_id, user_id, date);
CREATE INDEX activities_user_id_at_index ON public.activities USING btree (user_id, at);
CREATE INDEX blocks_blocked_id_blocker_id_index ON public.blocks USING btree (blocked_id, blocker_id);
CREATE INDEX card_suspensions_user_id_version_index ON public.card_suspensions USING btree (user_id, version);
CREATE INDEX card_tombstones_deck_id_version_index ON public.card_tombstones USING btree (deck_id, version);
CREATE INDEX cards_deck_id_position_index ON public.cards USING btree (deck_id, "position");
CREATE INDEX cards_deck_id_version_index ON public.cards USING btree (deck_id, version);
CREATE INDEX cards_source_id_index ON public.cards USING btree (source_id);
CREATE INDEX conversations_second_user_id_index ON public.conversations USING btree (second_user_id);
CREATE INDEX daily_summaries_user_id_version_index ON public.daily_summaries USING btree (user_id, version);
CREATE INDEX deck_subscriptions_deck_id_index ON public.deck_subscriptions USING btree (deck_id);
CREATE INDEX decks_copied_from_deck_id_index ON public.decks USING btree (copied_from_deck_id);
CREATE INDEX decks_owner_id_index ON public.decks USING btree (owner_id);
CREATE INDEX follows_followee_id_follower_id_index ON public.follows USING btree (followee_id, follower_id);
CREATE INDEX generated_concepts_card_id_index ON public.generated_concepts USING btree (card_id);
CREATE INDEX group_decks_deck_id_index ON public.group_decks USING btree (deck_id);
CREATE INDEX group_invitations_invitee_id_index ON public.group_invitations USING btree (invitee_id);
CREATE INDEX group_invitations_inviter_id_index ON public.group_invitations USING btree (inviter_id);
CREATE INDEX group_members_user_id_index ON public.group_members USING btree (user_id);
CREATE INDEX groups_owner_id_index ON public.groups USING btree (owner_id);
CREATE INDEX live_answers_user_id_index ON public.live_answers USING btree (user_id);
CREATE INDEX live_participants_user_id_index ON public.live_participants USING btree (user_id);
CREATE INDEX live_sessions_deck_id_index ON public.live_sessions USING btree (deck_id);
CREATE INDEX live_sessions_group_id_index ON public.live_sessions USING btree (group_id);
CREATE INDEX live_sessions_host_id_index ON public.live_sessions USING btree (host_id);
CREATE UNIQUE INDEX live_sessions_one_active_per_group ON public.live_sessions USING btree (group_id) WHERE (state <> 'ended'::text);
CREATE INDEX media_owner_id_index ON public.media USING btree (owner_id);
CREATE INDEX messages_deck_id_index ON public.messages USING btree (deck_id);
CREATE INDEX messages_sender_id_index ON public.messages USING btree (sender_id);
CREATE INDEX reactions_user_id_index ON public.reactions USING btree (user_id);
CREATE INDEX read_markers_user_id_index ON public.read_markers USING btree (user_id);
CREATE INDEX realtime_events_audience_id_id_index ON public.realtime_events USING btree (audience_id, id);
CREATE INDEX reports_author_id_index ON public.reports USING btree (author_id);
CREATE INDEX review_states_mastered_index ON public.review_states USING btree (user_id, deck_id) WHERE (state = 'mastered'::text);
CREATE INDEX review_states_user_id_version_index ON public.review_states USING btree (user_id, version);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE INDEX source_tasks_owner_id_status_index ON public.source_tasks USING btree (owner_id, status);
CREATE INDEX source_tasks_source_id_index ON public.source_tasks USING btree (source_id);
CREATE INDEX sources_deck_id_index ON public.sources USING btree (deck_id);
CREATE INDEX sources_owner_id_index ON public.sources USING btree (owner_id);
CREATE INDEX sources_status_index ON public.sources USING btree (status);
CREATE UNIQUE INDEX users_email_index ON public.users USING btree (email) WHERE (sign_in_method = 'password'::text);
CREATE INDEX users_handle_prefix_index ON public.users USING btree (handle text_pattern_ops);
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT activities_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT activities_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_users_id_fk FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_users_id_fk FOREIGN KEY (blocker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.card_suspensions
    ADD CONSTRAINT card_suspensions_card_id_cards_id_fk FOREIGN KEY (card_id) REFERENCES public.cards(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.card_suspensions
    ADD CONSTRAINT card_suspensions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.card_tombstones
    ADD CONSTRAINT card_tombstones_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_source_id_sources_id_fk FOREIGN KEY (source_id) REFERENCES public.sources(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_first_user_id_users_id_fk FOREIGN KEY (first_user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_second_user_id_users_id_fk FOREIGN KEY (second_user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.daily_summaries
    ADD CONSTRAINT daily_summaries_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deck_subscriptions
    ADD CONSTRAINT deck_subscriptions_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deck_subscriptions
    ADD CONSTRAINT deck_subscriptions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deck_xp_awards
    ADD CONSTRAINT deck_xp_awards_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.decks
    ADD CONSTRAINT decks_copied_from_deck_id_decks_id_fk FOREIGN KEY (copied_from_deck_id) REFERENCES public.decks(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.decks
    ADD CONSTRAINT decks_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_followee_id_users_id_fk FOREIGN KEY (followee_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_follower_id_users_id_fk FOREIGN KEY (follower_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.generated_concepts
    ADD CONSTRAINT generated_concepts_card_id_cards_id_fk FOREIGN KEY (card_id) REFERENCES public.cards(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.generated_concepts
    ADD CONSTRAINT generated_concepts_source_id_sources_id_fk FOREIGN KEY (source_id) REFERENCES public.sources(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_decks
    ADD CONSTRAINT group_decks_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_decks
    ADD CONSTRAINT group_decks_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_invitations
    ADD CONSTRAINT group_invitations_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_invitations
    ADD CONSTRAINT group_invitations_invitee_id_users_id_fk FOREIGN KEY (invitee_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_invitations
    ADD CONSTRAINT group_invitations_inviter_id_users_id_fk FOREIGN KEY (inviter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.live_answers
    ADD CONSTRAINT live_answers_live_session_id_live_sessions_id_fk FOREIGN KEY (live_session_id) REFERENCES public.live_sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.live_answers
    ADD CONSTRAINT live_answers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.live_participants
    ADD CONSTRAINT live_participants_live_session_id_live_sessions_id_fk FOREIGN KEY (live_session_id) REFERENCES public.live_sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.live_participants
    ADD CONSTRAINT live_participants_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.live_questions
    ADD CONSTRAINT live_questions_live_session_id_live_sessions_id_fk FOREIGN KEY (live_session_id) REFERENCES public.live_sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.live_sessions
    ADD CONSTRAINT live_sessions_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.live_sessions
    ADD CONSTRAINT live_sessions_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.live_sessions
    ADD CONSTRAINT live_sessions_host_id_users_id_fk FOREIGN KEY (host_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_conversations_id_fk FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_users_id_fk FOREIGN KEY (sender_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.password_reset_codes
    ADD CONSTRAINT password_reset_codes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_activity_id_activities_id_fk FOREIGN KEY (activity_id) REFERENCES public.activities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_conversation_id_conversations_id_fk FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_users_id_fk FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_logs
    ADD CONSTRAINT review_logs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_states
    ADD CONSTRAINT review_states_card_id_cards_id_fk FOREIGN KEY (card_id) REFERENCES public.cards(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_states
    ADD CONSTRAINT review_states_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.source_tasks
    ADD CONSTRAINT source_tasks_source_id_sources_id_fk FOREIGN KEY (source_id) REFERENCES public.sources(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sources
    ADD CONSTRAINT sources_deck_id_decks_id_fk FOREIGN KEY (deck_id) REFERENCES public.decks(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sources
    ADD CONSTRAINT sources_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.user_achievements
    ADD CONSTRAINT user_achievements_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
