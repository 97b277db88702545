// Runs in every frame of every page. The bundle must stay under 20 kB.
import { observePageActivity } from '../pageActivity';

observePageActivity();
