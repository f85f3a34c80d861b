import { getElement } from './dom';
import { ERROR_TARGETS, type LoginError } from './login-errors';
import { strings } from './strings';

export type ViewName = keyof typeof strings.views;

export interface PageState {
  view: ViewName;
  error: LoginError | null;
  isSubmitting: boolean;
  isPasswordVisible: boolean;
}

export const emailInput = getElement('#email', HTMLInputElement);
export const passwordInput = getElement('#password', HTMLInputElement);

function renderTexts({ view, isPasswordVisible }: PageState): void {
  const { labels, views } = strings;
  const passwordToggle = isPasswordVisible ? labels.hidePassword : labels.showPassword;
  for (const [name, text] of Object.entries({ ...labels, ...views[view], passwordToggle })) {
    for (const element of document.querySelectorAll(`[data-text="${name}"]`))
      element.textContent = text;
  }
}

function renderError(error: LoginError | null): void {
  for (const target of new Set(Object.values(ERROR_TARGETS))) {
    const hasError = error !== null && ERROR_TARGETS[error] === target;
    getElement(`#${target}-error`, HTMLElement).textContent = hasError ? strings.errors[error] : '';
    document.querySelector(`input#${target}`)?.setAttribute('aria-invalid', String(hasError));
  }
}

function renderPasswordInput({ view, isPasswordVisible }: PageState): void {
  const isNewPassword = view === 'createAccount';
  passwordInput.type = isPasswordVisible ? 'text' : 'password';
  passwordInput.autocomplete = isNewPassword ? 'new-password' : 'current-password';
  passwordInput.placeholder = isNewPassword ? strings.labels.newPasswordPlaceholder : '';
}

export function renderPage(state: PageState): void {
  for (const element of document.querySelectorAll<HTMLElement>('[data-views]')) {
    element.hidden = !element.matches(`[data-views~="${state.view}"]`);
  }
  for (const tab of document.querySelectorAll<HTMLAnchorElement>('nav a')) {
    tab.setAttribute('aria-current', String(tab.hash === `#${state.view}`));
  }
  renderTexts(state);
  renderError(state.error);
  renderPasswordInput(state);
  getElement('[type="submit"]', HTMLButtonElement).disabled = state.isSubmitting;
  getElement('main', HTMLElement).hidden = false;
}
