import { createNavigationContainerRef } from '@react-navigation/native';

/** The navigation state, for code outside React. It is ready while a user is signed in. */
export const navigationRef = createNavigationContainerRef();
