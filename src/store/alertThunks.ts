import type { TFunction } from 'i18next';
import {
  createAlertNotification,
  createSummaryNotification,
} from '../i18n/alertNotifications';
import type { Formatter } from '../i18n/Formatter';
import type { Schemas } from '../types/api';
import { api } from './api';
import type { AppThunk } from './rootReducer';
import { alertsAcknowledged, alertShown } from './shownAlertsSlice';

function acknowledgeShownAlerts(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const lastShownAlertId = getState().shownAlerts.unacknowledgedId;
    if (lastShownAlertId !== null) {
      await apiClient.sendRequest({
        url: '/alerts/acknowledgement',
        method: 'POST',
        data: { lastShownAlertId },
      });
      dispatch(alertsAcknowledged());
      // An alert means that there are new prices.
      dispatch(api.util.invalidateTags(['Alerts', 'Vault']));
    }
  };
}

function showDueAlerts(t: TFunction, formatter: Formatter): AppThunk {
  return async (dispatch, getState, { apiClient, services: { push } }) => {
    const { session } = getState();
    const { items, totalCount } = await apiClient.sendRequest<
      Schemas['DueAlertsDto']
    >({ url: '/alerts/due' });
    // The user signed out during the request.
    if (getState().session !== session) {
      return;
    }
    if (totalCount > items.length) {
      await push.show(createSummaryNotification(t, items, totalCount));
      dispatch(alertShown(items[0].id));
      return;
    }
    for (const alert of [...items].reverse()) {
      await push.show(createAlertNotification(t, formatter, alert));
      dispatch(alertShown(alert.id));
    }
  };
}

/** Shows each due alert once. Never rejects: whatever fails stays due for the next call. */
export function collectAlerts(t: TFunction, formatter: Formatter): AppThunk {
  return async (dispatch, _getState, { services: { push } }) => {
    try {
      // Until the server knows that an alert was shown, it would return it again.
      await dispatch(acknowledgeShownAlerts());
      if ((await push.getPermission()) === 'granted') {
        await dispatch(showDueAlerts(t, formatter));
        await dispatch(acknowledgeShownAlerts());
      }
    } catch {}
  };
}

export function registerDevice(): AppThunk {
  return async (_dispatch, _getState, { apiClient, services: { push } }) => {
    const token = await push.registerToken();
    await apiClient.sendRequest({
      url: '/me/device',
      method: 'PUT',
      data: { token },
    });
  };
}
