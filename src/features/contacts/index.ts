export { ContactFormScreen } from './ContactFormScreen';
export { ContactsLink } from './ContactsLink';
export { ContactsScreen } from './ContactsScreen';
export { ContactsSection } from './ContactsSection';
export { ExhibitorContacts } from './ExhibitorContacts';
