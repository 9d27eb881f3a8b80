export default `
-- Who may touch a child. Every query that takes a child or an item from a request goes through this view.
create view reachable_children as
select adult.id as adult_id, child.*
from users adult join children child on child.user_id = adult.family_id;

-- A user with what they share with their family. The family is premium if any of its adults pays.
create view accounts as
select
  account.*,
  paid.expires_at as premium_until,
  paid.product_id,
  to_json(array(
    select id from children where user_id = account.family_id and not archived order by added_order
  )) as active_child_ids,
  to_json(array(
    select material_key from missing_materials where user_id = account.family_id and missing order by 1
  )) as missing_materials
from users account
left join lateral (
  select expires_at, product_id
  from users adult join entitlements on entitlements.user_id = adult.id
  where adult.family_id = account.family_id and expires_at is not null
  order by expires_at desc limit 1
) paid on true;
`;
