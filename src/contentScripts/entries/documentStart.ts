// Runs in every frame of every page. The bundle must stay under 20 kB.
import { observeFavicon } from '../favicon';
import { observeLoginForms } from '../loginForms';
import { observePageActivity } from '../pageActivity';

observePageActivity();
observeLoginForms();
observeFavicon();
