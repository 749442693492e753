export {
  confirmSchool,
  createSchool,
  createSchools,
  editSchool,
  eraseSuggestedSchool,
  removeSchool,
  requireListedSchool,
  type SchoolUpdate,
  updateSchools,
} from './service';
export { findSchool, lockSchool, readSchool, selectSchools } from './store';
