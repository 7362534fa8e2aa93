export const openTickets = `
create index tickets_open on tickets (school_id) where status = 'open';
`;
