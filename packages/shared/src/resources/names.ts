export const fileTypes = ['pdf', 'link', 'video'] as const;
export type FileType = (typeof fileTypes)[number];

export const fileTypeNames: Record<FileType, string> = { pdf: 'PDF', link: 'Web page', video: 'Video' };

/** The topics that the app offers. A script may send another, which is shown as it was written. */
export const topicNames = {
  budgeting: 'Budgeting',
  investing: 'Investing',
  careers: 'Careers',
  markets: 'Markets',
  general: 'General',
};

function isOffered(topic: string): topic is keyof typeof topicNames {
  return Object.keys(topicNames).includes(topic);
}

export function topicName(topic: string): string {
  return isOffered(topic) ? topicNames[topic] : topic;
}

/** "Budgeting" is filed with "budgeting". */
export function toTopic(typed: string): string {
  return isOffered(typed.toLowerCase()) ? typed.toLowerCase() : typed;
}
