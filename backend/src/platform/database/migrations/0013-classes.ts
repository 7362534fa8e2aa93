export const classes = `
alter table users add column class text;
`;
