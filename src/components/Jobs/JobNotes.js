// A job's notes, saved as they are typed.
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {Section, TextField} from '~components/Common';
import {RECORD_TYPES} from '~core';
import {useGuardedSave} from '~hooks/useEdits';

const PAUSE_MS = 300;

const problemWith = notes =>
  RECORD_TYPES.job.fields.notes.safeParse(notes).error?.issues[0].message;

const NotesEditor = ({job, onOvertaken}) => {
  const {save} = useGuardedSave('job', job.id);
  const [text, setText] = useState(job.notes);
  const [savedText, setSavedText] = useState(job.notes);
  const [isFocused, setFocused] = useState(false);
  const unsaved = useRef(null);

  const flush = useCallback(async () => {
    const notes = unsaved.current;
    if (notes === null || problemWith(notes)) {
      return;
    }
    unsaved.current = null;
    if (await save({notes})) {
      setSavedText(notes);
    } else {
      unsaved.current ??= notes;
    }
  }, [save]);

  useEffect(() => {
    const timer = setTimeout(flush, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, flush]);
  useEffect(() => {
    const listener = AppState.addEventListener('change', flush);
    return () => {
      listener.remove();
      flush();
    };
  }, [flush]);

  // Another phone's words are shown, but never while these are being typed.
  const isSaved = text === savedText;
  const isOvertaken = isSaved && !isFocused && job.notes !== text;
  useEffect(() => {
    if (isOvertaken) {
      onOvertaken();
    }
  }, [isOvertaken, onOvertaken]);

  return (
    <Section title="Notes" note={isSaved ? text && 'Saved' : 'Not saved yet'}>
      <TextField
        label="Job notes"
        hideLabel
        multiline
        placeholder="Access, parking, the state of the floor. Customers never see these."
        value={text}
        problem={problemWith(text)}
        onChange={notes => {
          unsaved.current = notes;
          setText(notes);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          flush();
        }}
      />
    </Section>
  );
};

export const JobNotes = ({job}) => {
  const [opening, setOpening] = useState(0);
  return (
    <NotesEditor
      key={`${job.id} ${opening}`}
      job={job}
      onOvertaken={() => setOpening(opening + 1)}
    />
  );
};
