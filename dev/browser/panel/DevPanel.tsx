import type { FC } from 'react';
import { hasStoredTokens } from '../services/browserTokenStore';
import CameraSources from './CameraSources';
import MailInbox from './MailInbox';
import TestLogins from './TestLogins';
import './panel.css';

const isDesktop = matchMedia('(min-width: 760px)').matches;

const DevPanel: FC = () => (
  <details className="dev-panel" open={isDesktop || !hasStoredTokens()}>
    <summary>Dev</summary>
    <TestLogins />
    <CameraSources />
    <MailInbox />
  </details>
);

export default DevPanel;
