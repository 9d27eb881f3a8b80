export default String.raw`
create domain locale as text check (value in ('en', 'pl', 'uk', 'de', 'es', 'fr', 'it', 'ro'));
create domain age_months as int check (value between 0 and 72);
create domain content_key as text check (value ~ '^[a-z]+(-[a-z0-9]+)*$' and length(value) <= 40);

create function is_line(line text, longest int) returns boolean language sql immutable strict
  return line ~ '\S' and line !~ '[\u0001-\u001f\u007f-\u009f]' and length(line) <= longest;

create function are_lines(lines text[], longest int) returns boolean language sql immutable strict
  return array_ndims(lines) = 1 and (select bool_and(is_line(line, longest) is true) from unnest(lines) line);

create table areas (
  id int primary key check (id between 1 and 9),
  key text not null unique,
  sort_order int not null
);
insert into areas
select id, key, id
from unnest(array['sensory', 'motor', 'speech', 'thinking', 'emotions', 'social', 'creativity', 'self-care',
  'language-music']) with ordinality as area (key, id);

create table cautions (
  key content_key primary key,
  until_months age_months
);
create table caution_texts (
  caution_key text references cautions on delete cascade,
  locale locale,
  source varchar(16),
  text text not null check (is_line(text, 300)),
  primary key (caution_key, locale)
);

create table materials (
  key content_key primary key,
  min_age_months age_months not null,
  caution_key text references cautions
);
create table material_texts (
  material_key text references materials on delete cascade,
  locale locale,
  source varchar(16),
  name text not null check (is_line(name, 80)),
  primary key (material_key, locale)
);

create table skills (
  id int primary key check (id > 0),
  area text not null references areas (key),
  age_band_start_months int not null,
  age_band_end_months int not null,
  milestone_months int check (milestone_months between age_band_start_months and age_band_end_months),
  constraint is_a_band check ((age_band_start_months, age_band_end_months)
    in ((0, 5), (6, 11), (12, 17), (18, 23), (24, 35), (36, 47), (48, 59), (60, 72)))
);
create table skill_texts (
  skill_id int references skills on delete cascade,
  locale locale,
  source varchar(16),
  label text not null check (is_line(label, 200)),
  primary key (skill_id, locale)
);

create table activities (
  id int primary key check (id > 0),
  area text not null references areas (key),
  min_age_months age_months not null,
  max_age_months age_months not null,
  minutes int not null check (minutes between 3 and 30),
  is_free boolean not null default false,
  status text not null default 'draft' check (status in ('draft', 'published')),
  strand content_key not null,
  setting text not null default 'indoors'
    check (setting in ('indoors', 'outdoors', 'out-and-about', 'mealtime', 'bath', 'dressing', 'bedtime')),
  energy text not null default 'calm' check (energy in ('calm', 'lively')),
  wordplay boolean not null default false,
  materials text[] not null default '{}' check (cardinality(materials) <= 4),
  skill_ids int[] not null check (cardinality(skill_ids) between 1 and 3),
  constraint ages_in_order check (min_age_months <= max_age_months),
  constraint free_only_in_free_areas check (not is_free or area in ('sensory', 'motor', 'speech'))
);
create table activity_texts (
  activity_id int references activities on delete cascade,
  locale locale,
  source varchar(16),
  title text not null check (is_line(title, 80)),
  why text not null check (is_line(why, 400)),
  needs text check (is_line(needs, 200)),
  steps text[] not null check (cardinality(steps) between 3 and 6 and are_lines(steps, 500)),
  tip text not null check (is_line(tip, 400)),
  easier text not null check (is_line(easier, 400)),
  harder text not null check (is_line(harder, 400)),
  primary key (activity_id, locale)
);

-- Each row as the files last had it, which tells an editor's change from a release's.
create table content_imports (
  table_name text,
  subject text,
  digest text not null,
  primary key (table_name, subject)
);

-- One row. Servers poll the version, which changes once in each transaction that touches content.
create table content_state (
  only_row boolean primary key default true check (only_row),
  version uuid not null default gen_random_uuid(),
  changed_at timestamptz,
  files_digest text
);
insert into content_state default values;

create function note_content_change() returns trigger language plpgsql as $$
begin
  update content_state set version = gen_random_uuid(), changed_at = now() where changed_at is distinct from now();
  return null;
end $$;

do $$
declare name text;
begin
  foreach name in array array['cautions', 'caution_texts', 'materials', 'material_texts', 'skills',
    'skill_texts', 'activities', 'activity_texts']
  loop
    execute format('create trigger content_changed before insert or update or delete or truncate on %I
      execute function note_content_change()', name);
  end loop;
end $$;

-- The rules that span tables, and that a foreign key cannot hold. They are checked at commit.
create function check_content() returns trigger language plpgsql as $$
declare fault text;
begin
  select cause into fault from (
    select format('game %s is published with no English text', id) from activities
    where status = 'published'
      and not exists (select from activity_texts where activity_id = id and locale = 'en')
    union all
    select format('game %s uses "%s", which is unlisted or unsafe at month %s', id, used, a.min_age_months)
    from activities a cross join unnest(a.materials) used left join materials m on m.key = used
    where status = 'published' and (m.key is null or m.min_age_months > a.min_age_months)
    union all
    select format('game %s names skill %s, which does not exist', a.id, named)
    from activities a cross join unnest(skill_ids) named left join skills s on s.id = named
    where s.id is null
  ) faults (cause) limit 1;
  if fault is not null then
    raise check_violation using message = fault;
  end if;
  return null;
end $$;

create constraint trigger content_is_whole after update of version on content_state
  deferrable initially deferred for each row execute function check_content();
`;
