export default `
alter table children add request_key text, add unique (user_id, request_key);
`;
