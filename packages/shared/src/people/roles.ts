export const roles = ['student', 'volunteer', 'alumna', 'staff'] as const;
export type Role = (typeof roles)[number];

/** Staff is missing: only staff can grant it. */
export const signUpRoles = ['student', 'volunteer', 'alumna'] as const satisfies Role[];
export type SignUpRole = (typeof signUpRoles)[number];

export const roleNames: Record<Role, string> = {
  student: 'Student',
  volunteer: 'Volunteer',
  alumna: 'Alumna',
  staff: 'Staff',
};
export const roleGroupNames: Record<Role, string> = {
  student: 'Students',
  volunteer: 'Volunteers',
  alumna: 'Alumnae',
  staff: 'Staff',
};

export const staffWarning =
  "Staff can see and change everyone's records, including students' ages and concerns.";
