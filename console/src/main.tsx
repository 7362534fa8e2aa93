import '@picocss/pico/css/pico.min.css';
import './styles/theme.css';
import './styles/pages.css';
import './styles/slips.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Route, Router, Switch } from 'wouter';
import { queryClient } from './api/queries';
import { PhonePage } from './phone/PhonePage';
import { StaffConsole } from './staff/StaffConsole';
import { TillPage } from './till/TillPage';

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Router base="/console">
      <Switch>
        <Route path="/phone" component={PhonePage} />
        <Route path="/till" component={TillPage} />
        <Route component={StaffConsole} />
      </Switch>
    </Router>
  </QueryClientProvider>,
);
