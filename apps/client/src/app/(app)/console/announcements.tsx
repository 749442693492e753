export { AnnouncementsScreen as default } from '#/features/announcements/staff/announcements-screen';
