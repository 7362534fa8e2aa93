import { MINUTE_MS, SESSION_IDLE_MS, type ResponseOf } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import { useEffect } from 'react';
import { Redirect, Route, Switch, useLocation } from 'wouter';
import { call } from '../api/client';
import { useRead } from '../api/queries';
import { chosenSchoolId, staffToken, useStored } from '../api/stored';
import { Choice } from '../parts/Form';
import { Loaded } from '../parts/Loaded';
import { ShownOnce } from '../parts/ShownOnce';
import { LoginPage } from './LoginPage';
import { Menu, refreshMenu } from './Menu';
import { PAGES } from './pages';
import { Paying } from './Paying';
import { ActingIn } from './school';

function logOut(): void {
  // If the server cannot be told, the session still ends there by falling idle.
  call(staffSessionApi.logout, {}).catch(() => undefined);
  staffToken.set(null);
}

/** Judged by the time of the last touch, since timers stop while a computer sleeps. */
function useIdleLogOut(): void {
  useEffect(() => {
    let touchedAt = Date.now();
    let heardAt = touchedAt;
    const check = () => Date.now() - touchedAt >= SESSION_IDLE_MS && logOut();
    const touch = () => {
      check();
      touchedAt = Date.now();
      if (touchedAt - heardAt < MINUTE_MS) return;
      // Typing a long answer makes no request, and the server would take that for idleness.
      heardAt = touchedAt;
      refreshMenu();
    };
    const listening = new AbortController();
    for (const event of ['pointerdown', 'keydown']) addEventListener(event, touch, listening);
    const timer = setInterval(check, MINUTE_MS / 4);
    return () => {
      listening.abort();
      clearInterval(timer);
    };
  }, []);
}

function Shell({ me, token }: { me: ResponseOf<typeof staffSessionApi.me>; token: string }) {
  const [location, navigate] = useLocation();
  const chosenId = useStored(chosenSchoolId);
  const school = me.schools.find(({ id }) => id === chosenId) ?? me.schools[0];
  const isSupport = me.role === 'support';
  return (
    <div className="shell">
      <aside>
        <strong>School Wallet</strong>
        {isSupport ? (
          <Choice
            name="school"
            label="School"
            options={Object.fromEntries(me.schools.map(({ id, name }) => [id, name]))}
            value={school?.id}
            onChange={(event) => {
              chosenSchoolId.set(event.target.value);
              navigate(`/${location.split('/')[1]}`);
            }}
          />
        ) : (
          <p className="muted">{school?.name}</p>
        )}
        <Menu />
        <div className="actions">
          <span className="muted">{me.username}</span>
          <button className="outline small" onClick={logOut}>
            Log out
          </button>
        </div>
      </aside>
      <main>
        <Paying staffId={me.id} token={token}>
          {school ? (
            <ActingIn key={school.id} value={{ school, isSupport }}>
              <Switch>
                {PAGES.map(({ path, component }) => (
                  <Route key={path} path={path} component={component} />
                ))}
                <Redirect to={PAGES[0].path} replace />
              </Switch>
            </ActingIn>
          ) : (
            <p className="notice warning">There is no school yet. Whoever runs the server can create one.</p>
          )}
        </Paying>
      </main>
      <ShownOnce />
    </div>
  );
}

function SignedIn({ token }: { token: string }) {
  useIdleLogOut();
  return <Loaded query={useRead(staffSessionApi.me, {})}>{(me) => <Shell me={me} token={token} />}</Loaded>;
}

export function StaffConsole() {
  const token = useStored(staffToken);
  return token ? <SignedIn key={token} token={token} /> : <LoginPage />;
}
