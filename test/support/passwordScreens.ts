import { spaceShown } from '../../src/store/selection/selectionSlice';
import type { LoginCredentials } from '../../src/types/logins';
import { addSpace } from '../fixtures/browsing';
import { startOnLoginPage } from '../fixtures/logins';
import { pressControl, renderApp, runAndSettle } from './renderApp';

export const ADA_ROW = 'ada on mail.example.com';

/** Shows a sign-in page in Personal, which has `savedLogins`. A second Space, Work, has none. */
export async function renderLoginPage(savedLogins: LoginCredentials[] = []) {
    const fixture = await startOnLoginPage(savedLogins);
    const workSpaceId = await addSpace(fixture.app, 'Work');
    fixture.app.dispatch(spaceShown(fixture.spaceId));
    await renderApp(fixture.app);
    return { ...fixture, workSpaceId };
}

export async function openPasswords(frame: { focusField(): Promise<unknown> }) {
    await runAndSettle(frame.focusField);
    await pressControl('Passwords in Personal');
}

export async function renderPasswords(savedLogins: LoginCredentials[] = []) {
    const fixture = await renderLoginPage(savedLogins);
    await openPasswords(fixture.frame);
    return fixture;
}

export async function pressControls(...names: (string | RegExp)[]) {
    for (const name of names) {
        await pressControl(name);
    }
}
