import type { ReactElement } from 'react';

import { SessionNavigator } from '@/components/account/session-navigator';
import { SessionProvider } from '@/components/account/session-provider';
import { RootProviders } from '@/components/shell/root-providers';
import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast-host';

export { ErrorScreen as ErrorBoundary } from '@/screens/error-screen';

export default function RootLayout(): ReactElement {
  return (
    <RootProviders>
      <SessionProvider>
        <SheetHost>
          <ToastHost>
            <SessionNavigator />
          </ToastHost>
        </SheetHost>
      </SessionProvider>
    </RootProviders>
  );
}
