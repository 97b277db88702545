// Runs in every frame of every page, so `npm run bench -- contentScripts` reports its size.
import { observeFavicon } from '../favicon';
import { observeLoginForms } from '../loginForms';
import { observePageActivity } from '../pageActivity';

observePageActivity();
observeLoginForms();
observeFavicon();
