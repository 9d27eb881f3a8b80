export default `
create table children (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null check (length(name) between 1 and 30),
  birth_date date not null,
  due_date date check (due_date <= birth_date + 126),
  avatar_color text not null default 'rose',
  archived boolean not null default false,
  added_order bigint generated always as identity,
  created_at timestamptz not null
);
create index on children (user_id, added_order);

create table daily_plans (
  id uuid not null,
  child_id uuid references children on delete cascade,
  date date,
  generated_at timestamptz not null,
  primary key (child_id, date)
);

create domain rating as smallint check (value between 1 and 5);

-- An item names its plan by child and date, so that a child's recent history is one index range.
create table plan_items (
  id uuid primary key,
  child_id uuid not null,
  date date not null,
  activity_id int not null references activities,
  skill_id int,
  position smallint not null check (position between 1 and 5),
  rating rating check (rating is null or status = 'done'),
  -- "swapped" is the parent's doing and counts towards the limit; "replaced" is ours.
  status text not null default 'pending' check (status in ('pending', 'done', 'swapped', 'replaced')),
  is_current boolean not null generated always as (status in ('pending', 'done')) stored,
  replaced_by uuid,
  written_at timestamptz,
  done_at timestamptz generated always as (case when status = 'done' then written_at end) stored,
  foreign key (child_id, date) references daily_plans on delete cascade,
  unique (child_id, date, activity_id)
) with (fillfactor = 90);
create unique index on plan_items (child_id, date, position) where is_current;

-- An undone play, tick or favourite keeps its row, so that an older write arriving late still loses.
create table plays (
  child_id uuid references children on delete cascade,
  date date,
  activity_id int references activities,
  done boolean not null,
  rating rating check (rating is null or done),
  written_at timestamptz not null,
  primary key (child_id, date, activity_id)
);

create table skill_ticks (
  child_id uuid references children on delete cascade,
  skill_id int references skills,
  ticked_at date,
  written_at timestamptz not null,
  primary key (child_id, skill_id)
);

create table favourites (
  child_id uuid references children on delete cascade,
  activity_id int references activities,
  favourite boolean not null,
  written_at timestamptz not null,
  primary key (child_id, activity_id)
);

-- The rating that a child's adults last gave each game, so that planning need not read years of history.
create table latest_ratings (
  child_id uuid references children on delete cascade,
  activity_id int,
  rating rating,
  written_at timestamptz not null,
  primary key (child_id, activity_id)
);

create index on latest_ratings (child_id, activity_id) where rating <= 2;

create function keep_latest_rating() returns trigger language plpgsql as $$
begin
  insert into latest_ratings values (new.child_id, new.activity_id, new.rating, new.written_at)
  on conflict (child_id, activity_id) do update set rating = new.rating, written_at = new.written_at
  where latest_ratings.written_at <= new.written_at;
  return null;
end $$;

create trigger rated after update on plan_items
  for each row when (old.rating is distinct from new.rating) execute function keep_latest_rating();
create trigger rated after update on plays
  for each row when (old.rating is distinct from new.rating) execute function keep_latest_rating();
create trigger rated_at_once after insert on plays
  for each row when (new.rating is not null) execute function keep_latest_rating();
`;
