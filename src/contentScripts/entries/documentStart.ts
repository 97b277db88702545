// Runs in every frame of every page. The bundle must stay under 20 kB.
import { observeLoginForms } from '../loginForms';
import { observePageActivity } from '../pageActivity';

observePageActivity();
observeLoginForms();
