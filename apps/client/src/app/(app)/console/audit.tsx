export { AuditScreen as default } from '#/features/audit/staff/audit-screen';
