export { AnnouncementScreen as default } from '#/features/announcements/announcement-screen';
