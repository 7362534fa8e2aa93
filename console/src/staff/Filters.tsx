import type { ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { queryClient } from '../api/queries';
import { Choice, Field, Form } from '../parts/Form';
import type { Column } from '../parts/Table';
import { useSchool } from './school';

/** A list's filters live in its address, so that Back returns to the same list. */
export function useFilters() {
  const [address] = useSearchParams();
  const { school, isSupport } = useSchool();
  const spanning = isSupport && address.get('schools') !== 'chosen';
  const schoolColumn: Column<{ school_name: string }>[] = spanning
    ? [{ title: 'School', cell: (row) => row.school_name }]
    : [];
  return {
    filter: <Value extends string = string>(name: string) =>
      (address.get(name) || undefined) as Value | undefined,
    school: spanning ? undefined : school.id,
    schoolColumn,
  };
}

interface FiltersProps {
  /** What can be searched for, if the list has a search. */
  search?: string;
  /** The list is never of several schools, so support is offered no choice. */
  oneSchool?: boolean;
  children?: ReactNode;
}

export function Filters({ search, oneSchool, children }: FiltersProps) {
  const [address, setAddress] = useSearchParams();
  const { filter } = useFilters();
  const { school, isSupport } = useSchool();
  return (
    <Form
      key={address.toString()}
      inline
      submit={search ? 'Find' : 'Show'}
      onSubmit={(typed) => {
        const next = new URLSearchParams(typed.all());
        if (next.toString() === address.toString()) void queryClient.invalidateQueries();
        else setAddress(next);
      }}
    >
      {search && (
        <Field
          name="search"
          label="Search"
          hint={search}
          required={false}
          defaultValue={filter('search')}
          autoFocus
        />
      )}
      {children}
      {isSupport && !oneSchool && (
        <Choice
          name="schools"
          label="Schools"
          options={{ all: 'All schools', chosen: school.name }}
          defaultValue={filter('schools')}
        />
      )}
    </Form>
  );
}
