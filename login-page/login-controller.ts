import {
  type Auth,
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { applyBranding } from './branding';
import { getElement } from './dom';
import { fetchRedirectUrl, requestPasswordReset } from './login-api';
import { classifyError, type LoginError, MIN_PASSWORD_LENGTH } from './login-errors';
import { emailInput, type PageState, passwordInput, renderPage, type ViewName } from './login-view';

/** The views that a link can open. Each is a URL fragment, so the browser's Back works between them. */
const LINKED_VIEWS: ViewName[] = ['signIn', 'createAccount', 'resetPassword'];

const state: PageState = {
  view: 'signIn',
  error: null,
  isSubmitting: false,
  isPasswordVisible: false,
};

function updateState(changes: Partial<PageState>): void {
  renderPage(Object.assign(state, changes));
}

function showView(view: ViewName): void {
  updateState({ view, error: null });
  getElement('h1', HTMLElement).focus();
}

function showLinkedView(): void {
  showView(LINKED_VIEWS.find((view) => location.hash === `#${view}`) ?? 'signIn');
}

function validateForm(): LoginError | null {
  if (!emailInput.validity.valid) return 'invalidEmail';
  if (state.view === 'signIn' && passwordInput.value === '') return 'missingPassword';
  if (state.view === 'createAccount' && passwordInput.value.length < MIN_PASSWORD_LENGTH)
    return 'weakPassword';
  return null;
}

async function submitCredentials(auth: Auth): Promise<void> {
  const authenticateUser =
    state.view === 'createAccount' ? createUserWithEmailAndPassword : signInWithEmailAndPassword;
  const { user } = await authenticateUser(auth, emailInput.value, passwordInput.value);
  const redirectUrl = await fetchRedirectUrl(user);
  // A browser may block a redirect to an app that no tap started, so the page also links to it.
  getElement('#app-link', HTMLAnchorElement).href = redirectUrl;
  showView('signedIn');
  location.replace(redirectUrl);
}

async function submitPasswordReset(auth: Auth): Promise<void> {
  await requestPasswordReset(auth, emailInput.value);
  showView('resetEmailSent');
}

async function submitForm(auth: Auth): Promise<void> {
  const validationError = validateForm();
  if (validationError) return updateState({ error: validationError });

  updateState({ error: null, isSubmitting: true });
  try {
    if (state.view === 'resetPassword') await submitPasswordReset(auth);
    else await submitCredentials(auth);
  } catch (error) {
    updateState({ error: classifyError(error) });
  } finally {
    updateState({ isSubmitting: false });
  }
}

export function startLoginPage(auth: Auth): void {
  const form = getElement('form', HTMLFormElement);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void submitForm(auth);
  });
  form.addEventListener('input', () => updateState({ error: null }));
  getElement('#password-toggle', HTMLButtonElement).addEventListener('click', () =>
    updateState({ isPasswordVisible: !state.isPasswordVisible }),
  );
  addEventListener('hashchange', showLinkedView);
  applyBranding();
  showLinkedView();
}
