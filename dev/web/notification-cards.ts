import { applyOpacity, COLORS, FONT_FAMILIES } from '@/constants/theme';
import { i18n } from '@/i18n/i18n';
import { listActionLabels } from '@/services/notifications/action-labels';
import type { AlertAction } from '@/services/notifications/notification-scheduler';
import type { Alert } from '@core/alerts/alert';

type ResponseHandler = (response: AlertAction | 'press' | 'dismiss', alert: Alert) => void;

const TRAY_STYLE =
  'position:fixed;inset:8px 8px auto;z-index:9999;display:grid;gap:8px;max-width:420px;margin:auto';
const CARD_STYLE = `border:1px solid ${COLORS.track};border-radius:20px;background:${COLORS.border};box-shadow:0 12px 32px ${applyOpacity('scrim', 0.6)}`;
const BUTTON_STYLE = 'all:unset;box-sizing:border-box;cursor:pointer';
const CONTENT_STYLE = `${BUTTON_STYLE};display:grid;width:100%;padding:12px 16px;overflow-wrap:anywhere;color:${COLORS.text};font:14px/20px ${FONT_FAMILIES.regular}`;
const ACTION_STYLE = `${BUTTON_STYLE};flex:auto;text-align:center;color:${COLORS.accent};font:14px/44px ${FONT_FAMILIES.semiBold}`;

function createElement(tag: string, style: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createCard(alert: Alert, onResponse: ResponseHandler): HTMLElement {
  const t = i18n.getFixedT(alert.language);
  const content = createElement(
    'button',
    CONTENT_STYLE,
    createElement('span', `font-size:12px;color:${COLORS.textMuted}`, t('common.appName')),
    createElement('span', `font:16px/22px ${FONT_FAMILIES.semiBold}`, alert.title),
    createElement('span', '', alert.body),
  );
  content.onclick = () => onResponse('press', alert);

  const actions = [
    ...listActionLabels(alert.language),
    { id: 'dismiss', title: t('common.close') } as const,
  ];
  const buttons = actions.map(({ id, title }) => {
    const button = createElement('button', ACTION_STYLE, title);
    button.onclick = () => onResponse(id, alert);
    return button;
  });
  const actionRow = createElement(
    'div',
    `display:flex;border-top:1px solid ${COLORS.track}`,
    ...buttons,
  );
  return Object.assign(createElement('div', CARD_STYLE, content, actionRow), {
    role: 'alertdialog',
    ariaLabel: alert.title,
  });
}

const tray = createElement('div', TRAY_STYLE);

/** Draws `alerts` as a phone would, outside the app's own view tree. */
export function renderNotificationCards(alerts: Alert[], onResponse: ResponseHandler): void {
  tray.replaceChildren(...alerts.map((alert) => createCard(alert, onResponse)));
  document.body.append(tray);
}
