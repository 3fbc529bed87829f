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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '98ff2f7b7bcc9fdbf1be08b0cd8d5c407c6a7d5673d9140ff50b57c1ecb83174', 1799563238140);
INSERT INTO public.activities VALUES ('c6da1247-5971-4a19-ae99-79b7b7abe16b', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'deckCreated', '2027-03-01 10:00:00+00', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.activities VALUES ('9ec61830-0e5a-423b-b8b1-b136f0047922', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'achievement', '2027-03-01 10:00:00+00', NULL, NULL, NULL, NULL, NULL, 'first_deck');
INSERT INTO public.activities VALUES ('df8f8a0a-33ab-4ac2-9277-eb4b0a0f354f', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'studied', '2027-03-01 10:00:00+00', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', '2027-03-01', 1, 1, NULL, NULL);
INSERT INTO public.activities VALUES ('e03361a2-ff86-4978-97e1-c988797ea949', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'achievement', '2027-03-01 10:00:00+00', NULL, NULL, NULL, NULL, NULL, 'first_live_session');
INSERT INTO public.activities VALUES ('30bf9566-2101-4975-afee-ac6701548a72', '8c446e6b-00bd-4751-93d6-6501f5518084', 'studied', '2027-03-01 10:00:00+00', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', '2027-03-01', 1, 1, NULL, NULL);
INSERT INTO public.activities VALUES ('2871da7d-8ea1-4141-b31a-a8e0423877d8', '8c446e6b-00bd-4751-93d6-6501f5518084', 'achievement', '2027-03-01 10:00:00+00', NULL, NULL, NULL, NULL, NULL, 'first_live_session');
INSERT INTO public.activities VALUES ('166f82dc-3fdf-4b40-953c-97cb490f6382', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'deckCreated', '2027-03-01 10:00:00+00', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.activities VALUES ('58f9d4cf-7a7e-4dee-b9fd-8cbd624bf577', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'deckCreated', '2027-03-01 10:00:00+00', '2c4bc805-c42e-41bb-89c3-9e084bd56ff4', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.authorization_codes VALUES ('code-hash', 'code-challenge', '{"email": "kim@example.com", "issuer": "https://accounts.google.com", "subject": "subject-2", "provider": "google", "displayName": "Kim"}', '2027-03-01 10:02:00+00');
INSERT INTO public.authorization_requests VALUES ('state-hash', 'google', 'nonce', 'https://riffle.example/auth/oauth/callback', 'riffle://oauth', 'app-state', 'code-challenge', '2027-03-01 10:15:00+00');
INSERT INTO public.blocks VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', '1b7204c3-2b51-4337-b623-091fff12de82', '2027-01-10 06:43:10.709+00');
INSERT INTO public.card_suspensions VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', '7f29b454-2e28-4aa4-bde4-29a785759e87', true, 4);
INSERT INTO public.card_tombstones VALUES ('0206088d-68ff-41c8-a0e5-d959596974f0', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', 4);
INSERT INTO public.cards VALUES ('67076d98-e46d-4fc6-b466-722def81178e', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', NULL, 'mcq', 'Where is ribosomal RNA made?', '{Cytosol,Nucleolus}', 1, 'Nucleolus', 'It builds ribosomal subunits.', 'nucleolus', NULL, NULL, NULL, false, 1, 1, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('ccb5f8da-4d57-470a-a922-3bb1f4cae17b', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', NULL, 'mcq', 'Where is ribosomal RNA made?', '{Cytosol,Nucleolus}', 1, 'Nucleolus', 'It builds ribosomal subunits.', 'nucleolus', NULL, NULL, NULL, false, 2, 2, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('7f29b454-2e28-4aa4-bde4-29a785759e87', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'flash', 'What is the lithosphere?', '{}', NULL, 'The rigid outer shell of the Earth, made of the crust and the top of the mantle.', 'The asthenosphere is the hot, slowly flowing layer of the mantle on which the plates ride.', 'lithosphere', 'The lithosphere is the rigid outer shell of the Earth, made of the crust and the top of the mantle.', NULL, NULL, false, 1, 1, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('4193e73b-986b-4289-89e0-2f70f9713333', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'short', 'In what year did Alfred Wegener propose continental drift?', '{}', NULL, '1912', 'Alfred Wegener proposed continental drift in 1912, but he could not explain what moved the continents.', 'continental drift', 'Alfred Wegener proposed continental drift in 1912, but he could not explain what moved the continents.', NULL, NULL, false, 2, 2, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('9f75dd76-ca58-4287-806f-8f97f9e93464', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'short', 'What is the term for a zone where two plates move apart and new crust forms?', '{}', NULL, 'divergent boundary', 'A convergent boundary is a zone where two plates collide.', 'divergent boundary', 'A divergent boundary is a zone where two plates move apart and new crust forms.', NULL, NULL, false, 3, 3, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('0857f882-d543-40e4-a8c3-ce87aa2a0ac7', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'flash', 'What is a convergent boundary?', '{}', NULL, 'A zone where two plates collide.', 'A divergent boundary is a zone where two plates move apart and new crust forms.', 'convergent boundary', 'A convergent boundary is a zone where two plates collide.', NULL, NULL, false, 4, 4, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('f6f38c4b-2495-45a3-8ef2-3f05a74c259e', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'mcq', 'Which term refers to a fracture along which two plates slide past each other?', '{"Convergent boundary","Divergent boundary","Ocean trench","Transform fault"}', 3, 'Transform fault', 'Subduction is the process in which a dense oceanic plate sinks beneath a lighter plate.', 'transform fault', 'A transform fault is a fracture along which two plates slide past each other.', NULL, NULL, false, 5, 5, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('037772d2-0210-4734-8371-2e3ae30b54ad', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'mcq', 'Which term refers to the process in which a dense oceanic plate sinks beneath a lighter plate?', '{Liquefaction,"Seafloor spreading",Subduction,Viscosity}', 2, 'Subduction', 'An ocean trench is a long, deep depression in the sea floor above a sinking plate.', 'subduction', 'Subduction is the process in which a dense oceanic plate sinks beneath a lighter plate.', NULL, NULL, false, 6, 6, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('a55bd3da-e7d6-44ed-8e86-eebdfcd66068', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'flash', 'What is an ocean trench?', '{}', NULL, 'A long, deep depression in the sea floor above a sinking plate.', 'Seafloor spreading is the creation of new oceanic crust at a mid-ocean ridge.', 'ocean trench', 'An ocean trench is a long, deep depression in the sea floor above a sinking plate.', NULL, NULL, false, 7, 7, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('b5e90113-037a-4b5a-a640-34e6ae358df9', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'mcq', 'Which term refers to the creation of new oceanic crust at a mid-ocean ridge?', '{Liquefaction,"Seafloor spreading",Subduction,Viscosity}', 1, 'Seafloor spreading', 'An ocean trench is a long, deep depression in the sea floor above a sinking plate.', 'seafloor spreading', 'Seafloor spreading is the creation of new oceanic crust at a mid-ocean ridge.', NULL, NULL, false, 8, 8, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('0c082aaa-5662-440a-b292-daf7fb14c87e', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'short', 'What do we call a sudden release of energy stored in strained rock?', '{}', NULL, 'earthquake', 'The focus is the point underground at which the rock first breaks.', 'earthquake', 'An earthquake is a sudden release of energy stored in strained rock.', NULL, NULL, false, 9, 9, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('9a33ffb2-19ac-42fe-a09a-d1b7196b55db', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'flash', 'What is the focus?', '{}', NULL, 'The point underground at which the rock first breaks.', 'The epicenter is the point on the surface directly above that break.', 'focus', 'The focus is the point underground at which the rock first breaks.', NULL, NULL, false, 10, 10, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('730d1689-52fa-410a-b4e5-cadc6520a114', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'mcq', 'Which instrument records the shaking of the ground?', '{Earthquake,Hotspot,Seismograph,Tsunami}', 2, 'Seismograph', 'A tsunami is a series of long sea waves caused by a sudden movement of the sea floor.', 'seismograph', 'A seismograph is an instrument that records the shaking of the ground.', NULL, NULL, false, 11, 11, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('9a2f0a7f-9470-4bc8-aace-56f342650b2d', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'mcq', 'Which term refers to a series of long sea waves caused by a sudden movement of the sea floor?', '{Earthquake,Hotspot,Seismograph,Tsunami}', 3, 'Tsunami', 'Liquefaction is the loss of strength in wet, loose soil during strong shaking.', 'tsunami', 'A tsunami is a series of long sea waves caused by a sudden movement of the sea floor.', NULL, NULL, false, 12, 12, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('c1514eb8-7405-4e0a-bf45-fea0648fbafa', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'flash', 'What is liquefaction?', '{}', NULL, 'The loss of strength in wet, loose soil during strong shaking.', 'A tsunami is a series of long sea waves caused by a sudden movement of the sea floor.', 'liquefaction', 'Liquefaction is the loss of strength in wet, loose soil during strong shaking.', NULL, NULL, false, 13, 13, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('b26dc279-478a-4212-a051-95f2105656fd', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'short', 'What is the term for a place where a plume of hot mantle melts through the middle of a plate?', '{}', NULL, 'hotspot', 'A caldera is a large basin that forms when a volcano collapses into its emptied chamber.', 'hotspot', 'A hotspot is a place where a plume of hot mantle melts through the middle of a plate.', NULL, NULL, false, 14, 14, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('03e793f5-5ade-4544-8e29-037a33a522b0', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'mcq', 'Which large basin forms when a volcano collapses into its emptied chamber?', '{Caldera,Earthquake,Hotspot,Stratovolcano}', 0, 'Caldera', 'A shield volcano is a broad, gently sloping mountain built by runny eruptions.', 'caldera', 'A caldera is a large basin that forms when a volcano collapses into its emptied chamber.', NULL, NULL, false, 15, 15, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('680fdd65-4ac3-42ac-af6e-e5216d53821b', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'flash', 'What is a stratovolcano?', '{}', NULL, 'A steep cone built from alternating layers of ash and hardened flows.', 'Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is.', 'stratovolcano', 'A stratovolcano is a steep cone built from alternating layers of ash and hardened flows.', NULL, NULL, false, 16, 16, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('57258a3a-5dc0-400a-a02a-f5d8e7215919', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'mcq', 'Which term refers to the resistance of a liquid to flowing?', '{Liquefaction,"Seafloor spreading",Subduction,Viscosity}', 3, 'Viscosity', 'Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is.', 'viscosity', 'Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is.', NULL, NULL, false, 17, 17, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('c8689e25-3bce-4663-9ec7-f27d7471bb78', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'short', 'What is the term for a fast mudflow of ash and water that runs down a river valley?', '{}', NULL, 'lahar', 'Pumice is a pale rock so full of gas bubbles that it floats on water.', 'lahar', 'A lahar is a fast mudflow of ash and water that runs down a river valley.', NULL, NULL, false, 18, 18, '2027-03-01 10:00:00+00');
INSERT INTO public.cards VALUES ('6ef2fad4-acaa-4d72-9f38-11a9f1384ac9', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'flash', 'What is pumice?', '{}', NULL, 'A pale rock so full of gas bubbles that it floats on water.', 'A lahar is a fast mudflow of ash and water that runs down a river valley.', 'pumice', 'Pumice is a pale rock so full of gas bubbles that it floats on water.', NULL, NULL, false, 19, 19, '2027-03-01 10:00:00+00');
INSERT INTO public.conversations VALUES ('9f395167-77ec-4ab4-a1e6-2cfc7fb09848', 'f034ef25-6220-4921-9278-24986645f402', NULL, NULL, 1, '2027-01-10 06:43:02.779+00');
INSERT INTO public.conversations VALUES ('e161aecf-1961-43bc-a30c-acc3c41fe249', NULL, '3addc7a7-1821-4217-94b0-e4b5f102356a', '8c446e6b-00bd-4751-93d6-6501f5518084', 1, '2027-01-10 06:43:10.47+00');
INSERT INTO public.daily_summaries VALUES ('8c446e6b-00bd-4751-93d6-6501f5518084', '2027-03-01', 1, 1, 1, 0, 10, 2);
INSERT INTO public.daily_summaries VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', '2027-03-01', 1, 1, 1, 0, 60, 3);
INSERT INTO public.deck_subscriptions VALUES ('8c446e6b-00bd-4751-93d6-6501f5518084', '943ad1f7-c7a2-4a9e-9baf-f433b847330a');
INSERT INTO public.deck_xp_awards VALUES ('dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb');
INSERT INTO public.decks VALUES ('dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'Geology', 'private', 'blue', 'book', false, NULL, 19, 19, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.decks VALUES ('2c4bc805-c42e-41bb-89c3-9e084bd56ff4', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'Geology', 'private', 'violet', 'book', false, NULL, 0, 0, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.decks VALUES ('943ad1f7-c7a2-4a9e-9baf-f433b847330a', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'Cell Biology', 'friends', 'mint', 'book', false, NULL, 2, 4, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.follows VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', '8c446e6b-00bd-4751-93d6-6501f5518084', '2027-01-10 06:43:03.528+00');
INSERT INTO public.follows VALUES ('8c446e6b-00bd-4751-93d6-6501f5518084', '3addc7a7-1821-4217-94b0-e4b5f102356a', '2027-01-10 06:43:03.53+00');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'lithosphere', '7f29b454-2e28-4aa4-bde4-29a785759e87');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'continental drift', '4193e73b-986b-4289-89e0-2f70f9713333');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'divergent boundary', '9f75dd76-ca58-4287-806f-8f97f9e93464');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'convergent boundary', '0857f882-d543-40e4-a8c3-ce87aa2a0ac7');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'transform fault', 'f6f38c4b-2495-45a3-8ef2-3f05a74c259e');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'subduction', '037772d2-0210-4734-8371-2e3ae30b54ad');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'ocean trench', 'a55bd3da-e7d6-44ed-8e86-eebdfcd66068');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'seafloor spreading', 'b5e90113-037a-4b5a-a640-34e6ae358df9');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'earthquake', '0c082aaa-5662-440a-b292-daf7fb14c87e');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'foci', '9a33ffb2-19ac-42fe-a09a-d1b7196b55db');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'seismograph', '730d1689-52fa-410a-b4e5-cadc6520a114');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'tsunami', '9a2f0a7f-9470-4bc8-aace-56f342650b2d');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'liquefaction', 'c1514eb8-7405-4e0a-bf45-fea0648fbafa');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'hotspot', 'b26dc279-478a-4212-a051-95f2105656fd');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'caldera', '03e793f5-5ade-4544-8e29-037a33a522b0');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'stratovolcano', '680fdd65-4ac3-42ac-af6e-e5216d53821b');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'viscosity', '57258a3a-5dc0-400a-a02a-f5d8e7215919');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'lahar', 'c8689e25-3bce-4663-9ec7-f27d7471bb78');
INSERT INTO public.generated_concepts VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'pumice', '6ef2fad4-acaa-4d72-9f38-11a9f1384ac9');
INSERT INTO public.group_decks VALUES ('f034ef25-6220-4921-9278-24986645f402', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', '2027-01-10 06:43:02.914+00');
INSERT INTO public.group_invitations VALUES ('f034ef25-6220-4921-9278-24986645f402', 'e36a6d81-85fd-4a34-9a81-0ee05641743b', '3addc7a7-1821-4217-94b0-e4b5f102356a', '2027-03-01 10:00:00+00');
INSERT INTO public.group_members VALUES ('f034ef25-6220-4921-9278-24986645f402', '3addc7a7-1821-4217-94b0-e4b5f102356a', '2027-03-01 10:00:00+00');
INSERT INTO public.group_members VALUES ('f034ef25-6220-4921-9278-24986645f402', '8c446e6b-00bd-4751-93d6-6501f5518084', '2027-03-01 10:00:00+00');
INSERT INTO public.group_members VALUES ('f034ef25-6220-4921-9278-24986645f402', '0f031ace-4a31-4c16-9308-671c8ef9b706', '2027-03-01 10:00:00+00');
INSERT INTO public.groups VALUES ('f034ef25-6220-4921-9278-24986645f402', 'Bio 101 crew', '3addc7a7-1821-4217-94b0-e4b5f102356a', '2027-01-10 06:43:02.767+00');
INSERT INTO public.identities VALUES ('https://appleid.apple.com', 'subject-1', '8c446e6b-00bd-4751-93d6-6501f5518084', NULL);
INSERT INTO public.live_answers VALUES ('55a486d3-5086-4c3f-84ce-537c9bba4025', 0, '3addc7a7-1821-4217-94b0-e4b5f102356a', 'Nucleolus', 'good', 0, false);
INSERT INTO public.live_answers VALUES ('55a486d3-5086-4c3f-84ce-537c9bba4025', 0, '8c446e6b-00bd-4751-93d6-6501f5518084', 'Nucleolus', 'good', 0, false);
INSERT INTO public.live_participants VALUES ('55a486d3-5086-4c3f-84ce-537c9bba4025', '3addc7a7-1821-4217-94b0-e4b5f102356a', '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00', NULL);
INSERT INTO public.live_participants VALUES ('55a486d3-5086-4c3f-84ce-537c9bba4025', '8c446e6b-00bd-4751-93d6-6501f5518084', '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00', NULL);
INSERT INTO public.live_questions VALUES ('55a486d3-5086-4c3f-84ce-537c9bba4025', 0, '67076d98-e46d-4fc6-b466-722def81178e', 'Where is ribosomal RNA made?', '{Cytosol,Nucleolus}', 1, 'Nucleolus', 'It builds ribosomal subunits.');
INSERT INTO public.live_questions VALUES ('55a486d3-5086-4c3f-84ce-537c9bba4025', 1, 'ccb5f8da-4d57-470a-a922-3bb1f4cae17b', 'Where is ribosomal RNA made?', '{Cytosol,Nucleolus}', 1, 'Nucleolus', 'It builds ribosomal subunits.');
INSERT INTO public.live_sessions VALUES ('55a486d3-5086-4c3f-84ce-537c9bba4025', 'f034ef25-6220-4921-9278-24986645f402', '3addc7a7-1821-4217-94b0-e4b5f102356a', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', 'reveal', 0, 2, 1, '2027-03-01 10:00:00+00', '2027-01-10 06:43:03.04+00', 6, '2027-03-01 10:00:00+00');
INSERT INTO public.media VALUES ('8f867df8-55c3-455e-918a-7f2824ef8cf3', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'image', 'image/jpeg', 296, 296, true, true, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.media VALUES ('28f9bb25-eae6-4b6e-a8c7-22876ce8cca7', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'image', 'image/jpeg', 807, 807, true, true, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.media VALUES ('661eb142-bf28-4871-a1ac-f454e0b20a7d', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'image', 'image/webp', 324, 0, true, true, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.messages VALUES ('a9d5ed8d-e3b2-48fe-add5-19903c7d1772', '9f395167-77ec-4ab4-a1e6-2cfc7fb09848', 1, '3addc7a7-1821-4217-94b0-e4b5f102356a', 'liveSession', NULL, NULL, '55a486d3-5086-4c3f-84ce-537c9bba4025', '2027-03-01 10:00:00+00');
INSERT INTO public.messages VALUES ('2d11426a-354c-4b67-ae41-fe7de6b47eb4', 'e161aecf-1961-43bc-a30c-acc3c41fe249', 1, '3addc7a7-1821-4217-94b0-e4b5f102356a', 'text', 'See you at noon', NULL, NULL, '2027-03-01 10:00:00+00');
INSERT INTO public.password_reset_codes VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', '$argon2id$v=19$m=19456,t=2,p=1$tpUb6Oe06nJvi0H1dZ3otg$7ha1d5ExFzYc4HjGrRN0Rgt1SiePJ97gQiqj/eQBJsM', 0, '2027-03-01 10:00:00+00');
INSERT INTO public.rate_limit_counters VALUES ('liveSessionStart:yysEMltp_hf_0ddXiQiK8VUK7M1CBDdrMNG6CtJ2IOw', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('liveCommand:yysEMltp_hf_0ddXiQiK8VUK7M1CBDdrMNG6CtJ2IOw', 2, 0);
INSERT INTO public.rate_limit_counters VALUES ('liveCommand:hsXt73-gwptAuY-gA-OZUu_ERzcOcx2TfEj47qYroAU', 2, 0);
INSERT INTO public.rate_limit_counters VALUES ('import:yysEMltp_hf_0ddXiQiK8VUK7M1CBDdrMNG6CtJ2IOw', 2, 0);
INSERT INTO public.rate_limit_counters VALUES ('upload:yysEMltp_hf_0ddXiQiK8VUK7M1CBDdrMNG6CtJ2IOw', 3, 0);
INSERT INTO public.rate_limit_counters VALUES ('message:yysEMltp_hf_0ddXiQiK8VUK7M1CBDdrMNG6CtJ2IOw', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('groupInvitation:yysEMltp_hf_0ddXiQiK8VUK7M1CBDdrMNG6CtJ2IOw', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('report:yysEMltp_hf_0ddXiQiK8VUK7M1CBDdrMNG6CtJ2IOw', 1, 0);
INSERT INTO public.rate_limit_counters VALUES ('socialAction:hsXt73-gwptAuY-gA-OZUu_ERzcOcx2TfEj47qYroAU', 1, 0);
INSERT INTO public.reactions VALUES ('9ec61830-0e5a-423b-b8b1-b136f0047922', '8c446e6b-00bd-4751-93d6-6501f5518084', '2027-03-01 10:00:00+00');
INSERT INTO public.read_markers VALUES ('9f395167-77ec-4ab4-a1e6-2cfc7fb09848', '3addc7a7-1821-4217-94b0-e4b5f102356a', 1);
INSERT INTO public.read_markers VALUES ('e161aecf-1961-43bc-a30c-acc3c41fe249', '3addc7a7-1821-4217-94b0-e4b5f102356a', 1);
INSERT INTO public.realtime_events VALUES (1, 1, '9f395167-77ec-4ab4-a1e6-2cfc7fb09848', '{"type":"message","message":{"id":"a9d5ed8d-e3b2-48fe-add5-19903c7d1772","conversationId":"9f395167-77ec-4ab4-a1e6-2cfc7fb09848","sequence":1,"senderId":"3addc7a7-1821-4217-94b0-e4b5f102356a","kind":"liveSession","text":null,"deckId":null,"liveSessionId":"55a486d3-5086-4c3f-84ce-537c9bba4025","sentAt":"2027-03-01T10:00:00.000Z","sender":{"id":"3addc7a7-1821-4217-94b0-e4b5f102356a","handle":"user_6ebfee0e27fb","displayName":"user_6ebfee0e27fb","avatarKey":null}}}', '2027-01-10 06:43:03.04+00');
INSERT INTO public.realtime_events VALUES (2, 2, 'f034ef25-6220-4921-9278-24986645f402', '{"type":"advance","summary":{"id":"55a486d3-5086-4c3f-84ce-537c9bba4025","groupId":"f034ef25-6220-4921-9278-24986645f402","groupName":"Bio 101 crew","deckId":"943ad1f7-c7a2-4a9e-9baf-f433b847330a","deckTitle":"Cell Biology","deckColor":"mint","deckIcon":"book","hostId":"3addc7a7-1821-4217-94b0-e4b5f102356a","state":"lobby","currentIndex":0,"questionCount":2},"liveSessionId":"55a486d3-5086-4c3f-84ce-537c9bba4025","version":1}', '2027-01-10 06:43:03.04+00');
INSERT INTO public.realtime_events VALUES (3, 3, '55a486d3-5086-4c3f-84ce-537c9bba4025', '{"type":"join","participant":{"person":{"id":"3addc7a7-1821-4217-94b0-e4b5f102356a","handle":"user_6ebfee0e27fb","displayName":"user_6ebfee0e27fb","avatarKey":null},"isPresent":true},"hostId":"3addc7a7-1821-4217-94b0-e4b5f102356a","liveSessionId":"55a486d3-5086-4c3f-84ce-537c9bba4025","version":2}', '2027-01-10 06:43:03.04+00');
INSERT INTO public.realtime_events VALUES (4, 4, '55a486d3-5086-4c3f-84ce-537c9bba4025', '{"type":"join","participant":{"person":{"id":"8c446e6b-00bd-4751-93d6-6501f5518084","handle":"user_eabd7efc1ea5","displayName":"user_eabd7efc1ea5","avatarKey":null},"isPresent":true},"hostId":"3addc7a7-1821-4217-94b0-e4b5f102356a","liveSessionId":"55a486d3-5086-4c3f-84ce-537c9bba4025","version":3}', '2027-01-10 06:43:03.147+00');
INSERT INTO public.realtime_events VALUES (5, 5, 'f034ef25-6220-4921-9278-24986645f402', '{"type":"advance","summary":{"id":"55a486d3-5086-4c3f-84ce-537c9bba4025","groupId":"f034ef25-6220-4921-9278-24986645f402","groupName":"Bio 101 crew","deckId":"943ad1f7-c7a2-4a9e-9baf-f433b847330a","deckTitle":"Cell Biology","deckColor":"mint","deckIcon":"book","hostId":"3addc7a7-1821-4217-94b0-e4b5f102356a","state":"question","currentIndex":0,"questionCount":2},"liveSessionId":"55a486d3-5086-4c3f-84ce-537c9bba4025","version":4}', '2027-01-10 06:43:03.199+00');
INSERT INTO public.realtime_events VALUES (6, 6, '55a486d3-5086-4c3f-84ce-537c9bba4025', '{"type":"question","question":{"index":0,"prompt":"Where is ribosomal RNA made?","options":["Cytosol","Nucleolus"],"deadlineAt":"2027-03-01T10:00:30.000Z"},"liveSessionId":"55a486d3-5086-4c3f-84ce-537c9bba4025","version":5}', '2027-01-10 06:43:03.199+00');
INSERT INTO public.realtime_events VALUES (7, 7, '55a486d3-5086-4c3f-84ce-537c9bba4025', '{"type":"reveal","reveal":{"correctIndex":1,"answer":"Nucleolus","explanation":"It builds ribosomal subunits.","answers":[{"userId":"3addc7a7-1821-4217-94b0-e4b5f102356a","text":"Nucleolus","result":"good","msToAnswer":0},{"userId":"8c446e6b-00bd-4751-93d6-6501f5518084","text":"Nucleolus","result":"good","msToAnswer":0}],"unansweredUserIds":[]},"scores":[{"userId":"3addc7a7-1821-4217-94b0-e4b5f102356a","rank":1,"correctCount":1,"xp":10},{"userId":"8c446e6b-00bd-4751-93d6-6501f5518084","rank":1,"correctCount":1,"xp":10}],"liveSessionId":"55a486d3-5086-4c3f-84ce-537c9bba4025","version":6}', '2027-01-10 06:43:03.722+00');
INSERT INTO public.realtime_events VALUES (8, 8, 'e161aecf-1961-43bc-a30c-acc3c41fe249', '{"type":"message","message":{"id":"2d11426a-354c-4b67-ae41-fe7de6b47eb4","conversationId":"e161aecf-1961-43bc-a30c-acc3c41fe249","sequence":1,"senderId":"3addc7a7-1821-4217-94b0-e4b5f102356a","kind":"text","text":"See you at noon","deckId":null,"liveSessionId":null,"sentAt":"2027-03-01T10:00:00.000Z","sender":{"id":"3addc7a7-1821-4217-94b0-e4b5f102356a","handle":"user_6ebfee0e27fb","displayName":"user_6ebfee0e27fb","avatarKey":"661eb142-bf28-4871-a1ac-f454e0b20a7d"}}}', '2027-01-10 06:43:10.53+00');
INSERT INTO public.realtime_events VALUES (9, 9, 'f034ef25-6220-4921-9278-24986645f402', '{"type":"refresh","topics":["groups","conversations","live-sessions"]}', '2027-01-10 06:43:10.638+00');
INSERT INTO public.realtime_events VALUES (10, 10, 'e36a6d81-85fd-4a34-9a81-0ee05641743b', '{"type":"refresh","topics":["groups","conversations","live-sessions"]}', '2027-01-10 06:43:10.638+00');
INSERT INTO public.realtime_events VALUES (11, 11, '3addc7a7-1821-4217-94b0-e4b5f102356a', '{"type":"refresh","topics":["people","conversations","groups"]}', '2027-01-10 06:43:10.709+00');
INSERT INTO public.realtime_events VALUES (12, 12, '1b7204c3-2b51-4337-b623-091fff12de82', '{"type":"refresh","topics":["people","conversations","groups"]}', '2027-01-10 06:43:10.709+00');
INSERT INTO public.realtime_events VALUES (13, 13, '3addc7a7-1821-4217-94b0-e4b5f102356a', '{"type":"refresh","topics":["people"]}', '2027-01-10 06:43:10.744+00');
INSERT INTO public.reports VALUES ('4dd034f2-322b-4ef8-b514-2fa5a3d47c86', '3addc7a7-1821-4217-94b0-e4b5f102356a', '1b7204c3-2b51-4337-b623-091fff12de82', 'user', '1b7204c3-2b51-4337-b623-091fff12de82', 'user_67609732f774 (@user_67609732f774)', 'spam', '', '2027-03-01 10:00:00+00');
INSERT INTO public.review_logs VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', '8528d42b-f936-46fb-be11-2da4e9f65c09', '67076d98-e46d-4fc6-b466-722def81178e', 'good', 0, '2027-03-01 10:00:00+00', 0, 'review', 2.5, 1, 1, 0);
INSERT INTO public.review_logs VALUES ('8c446e6b-00bd-4751-93d6-6501f5518084', '5598a046-5fb3-4579-89cc-d7d4ba428c32', '67076d98-e46d-4fc6-b466-722def81178e', 'good', 0, '2027-03-01 10:00:00+00', 0, 'review', 2.5, 1, 1, 0);
INSERT INTO public.review_states VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', '67076d98-e46d-4fc6-b466-722def81178e', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', 'review', 2.5, 1, 1, 0, '2027-03-02 10:00:00+00', 'good', '2027-03-01 10:00:00+00', '8528d42b-f936-46fb-be11-2da4e9f65c09', 2);
INSERT INTO public.review_states VALUES ('8c446e6b-00bd-4751-93d6-6501f5518084', '67076d98-e46d-4fc6-b466-722def81178e', '943ad1f7-c7a2-4a9e-9baf-f433b847330a', 'review', 2.5, 1, 1, 0, '2027-03-02 10:00:00+00', 'good', '2027-03-01 10:00:00+00', '5598a046-5fb3-4579-89cc-d7d4ba428c32', 2);
INSERT INTO public.sessions VALUES ('21fcbadc-61a1-48a6-8f30-d7c354eff54e', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'iEWL67K0b2BctxCOZ0XVtS7dhKhD_4FgW1-bFDPLpzc', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('0a7eb382-573c-426f-afed-f4f49064bdb2', '8c446e6b-00bd-4751-93d6-6501f5518084', 'fhvu1OLeyQHLTBDaqNtBLPlTYs8PSAMEHpN4pZj7wXo', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('532bdf6b-c05f-4532-8dfd-e25840cd353f', '0f031ace-4a31-4c16-9308-671c8ef9b706', 'd0nTIB9DZdRU88rlABQ8zLHO7M1rJRgB3vKpbUxe_BY', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('7e10405b-6668-4e42-aa7a-8d8ac58c563f', '1b7204c3-2b51-4337-b623-091fff12de82', 'jh6xuNJY0FRHwoRpm3EjRdgbrOMfI8BPtlXdl2gI8fk', '2027-08-28 10:00:00+00');
INSERT INTO public.sessions VALUES ('22eeec4d-fafe-42eb-b983-47139d286075', 'e36a6d81-85fd-4a34-9a81-0ee05641743b', 'GmHoBeRV8q4L8Yp_wIqu3FexV3U85MOhMS2AznnArGY', '2027-08-28 10:00:00+00');
INSERT INTO public.source_tasks VALUES ('ec953070-a22b-4bf0-8a1f-ed869855b315', 'f11ea3b9-4a32-4e7c-8a43-2e50def6f970', '3addc7a7-1821-4217-94b0-e4b5f102356a', 'source-recognition', 0, 'queued', '{"step":"recognizePage","mediaKey":"8f867df8-55c3-455e-918a-7f2824ef8cf3","pageNumber":1}', NULL, '2027-01-10 06:43:10.218+00');
INSERT INTO public.sources VALUES ('86d4e45b-e9e8-48f7-8b22-76d6d82a6ca6', 'dc967d3a-0b76-485b-9aa2-fa37ebf3e9fb', '3addc7a7-1821-4217-94b0-e4b5f102356a', true, 'note', '', NULL, '{}', 0, NULL, 'ready', NULL, '# Plate tectonics

The lithosphere is the rigid outer shell of the Earth, made of the crust and the top of the mantle. The asthenosphere is the hot, slowly flowing layer of the mantle on which the plates ride. Alfred Wegener proposed continental drift in 1912, but he could not explain what moved the continents.

## Plate boundaries

A divergent boundary is a zone where two plates move apart and new crust forms. A convergent boundary is a zone where two plates collide. A transform fault is a fracture along which two plates slide past each other. Subduction is the process in which a dense oceanic plate sinks beneath a lighter plate. An ocean trench is a long, deep depression in the sea floor above a sinking plate. Seafloor spreading is the creation of new oceanic crust at a mid-ocean ridge.

## Earthquakes

An earthquake is a sudden release of energy stored in strained rock. The focus is the point underground at which the rock first breaks. The epicenter is the point on the surface directly above that break. A seismograph is an instrument that records the shaking of the ground. A tsunami is a series of long sea waves caused by a sudden movement of the sea floor. Liquefaction is the loss of strength in wet, loose soil during strong shaking.

## Volcanoes

Magma is molten rock that lies beneath the surface. Lava is molten rock that has erupted onto the surface. A hotspot is a place where a plume of hot mantle melts through the middle of a plate. A caldera is a large basin that forms when a volcano collapses into its emptied chamber. A shield volcano is a broad, gently sloping mountain built by runny eruptions. A stratovolcano is a steep cone built from alternating layers of ash and hardened flows. Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is. A lahar is a fast mudflow of ash and water that runs down a river valley. Pumice is a pale rock so full of gas bubbles that it floats on water.', '[]', '{}', NULL, NULL, 50, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.sources VALUES ('f11ea3b9-4a32-4e7c-8a43-2e50def6f970', '2c4bc805-c42e-41bb-89c3-9e084bd56ff4', '3addc7a7-1821-4217-94b0-e4b5f102356a', true, 'photo', '', NULL, '{8f867df8-55c3-455e-918a-7f2824ef8cf3}', 296, NULL, 'extracting', '{"unit":"pages","completed":0,"total":1}', '', '[]', '{}', NULL, NULL, 0, '2027-03-01 10:00:00+00', '2027-03-01 10:00:00+00');
INSERT INTO public.user_achievements VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', 'first_deck', '2027-03-01 10:00:00+00');
INSERT INTO public.user_achievements VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', 'first_live_session', '2027-03-01 10:00:00+00');
INSERT INTO public.user_achievements VALUES ('8c446e6b-00bd-4751-93d6-6501f5518084', 'first_live_session', '2027-03-01 10:00:00+00');
INSERT INTO public.users VALUES ('0f031ace-4a31-4c16-9308-671c8ef9b706', 'user_8cfda5ff8d1c@example.com', 'password', NULL, 'user_8cfda5ff8d1c', 'user_8cfda5ff8d1c', NULL, 'UTC', 'friends', 'standard', 0, 0, NULL, 0, 0, 1, '2027-01-10 06:43:02.756+00');
INSERT INTO public.users VALUES ('1b7204c3-2b51-4337-b623-091fff12de82', 'user_67609732f774@example.com', 'password', NULL, 'user_67609732f774', 'user_67609732f774', NULL, 'UTC', 'friends', 'standard', 0, 0, NULL, 0, 0, 1, '2027-01-10 06:43:03.221+00');
INSERT INTO public.users VALUES ('e36a6d81-85fd-4a34-9a81-0ee05641743b', 'user_7aa8e4d6b47e@example.com', 'password', NULL, 'user_7aa8e4d6b47e', 'user_7aa8e4d6b47e', NULL, 'UTC', 'friends', 'standard', 0, 0, NULL, 0, 0, 1, '2027-01-10 06:43:03.252+00');
INSERT INTO public.users VALUES ('3addc7a7-1821-4217-94b0-e4b5f102356a', 'sam@example.com', 'password', '$argon2id$v=19$m=19456,t=2,p=1$tpUb6Oe06nJvi0H1dZ3otg$7ha1d5ExFzYc4HjGrRN0Rgt1SiePJ97gQiqj/eQBJsM', 'sam', 'Sam', '661eb142-bf28-4871-a1ac-f454e0b20a7d', 'UTC', 'friends', 'standard', 60, 0, NULL, 0, 1, 4, '2027-01-10 06:43:02.731+00');
INSERT INTO public.users VALUES ('8c446e6b-00bd-4751-93d6-6501f5518084', 'user_eabd7efc1ea5@example.com', 'apple', NULL, 'user_eabd7efc1ea5', 'user_eabd7efc1ea5', NULL, 'UTC', 'friends', 'standard', 10, 0, NULL, 0, 1, 2, '2027-01-10 06:43:02.746+00');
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
