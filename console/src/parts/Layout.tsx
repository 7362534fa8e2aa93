import type { ReactNode } from 'react';

interface TitledProps {
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, actions, children }: TitledProps) {
  return (
    <>
      <title>{`${title} · School Wallet`}</title>
      <div className="heading">
        <h1>{title}</h1>
        <div className="actions">{actions}</div>
      </div>
      {children}
    </>
  );
}

export function Card({ title, actions, children }: Partial<TitledProps>) {
  return (
    <article>
      {title && (
        <div className="heading">
          <h2>{title}</h2>
          <div className="actions">{actions}</div>
        </div>
      )}
      {children}
    </article>
  );
}

/** Labelled values. One that is missing is left out. */
export function Facts({ of }: { of: Record<string, ReactNode> }) {
  return (
    <dl className="facts">
      {Object.entries(of)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export type Tone = 'good' | 'warning' | 'bad' | 'quiet';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }) {
  return <span className={`badge ${tone}`}>{children}</span>;
}
