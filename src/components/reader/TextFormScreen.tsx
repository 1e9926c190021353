import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch, useAppSelector, useAppStore } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { askBeforeClosing } from '../../services/platform/closing';
import { newId } from '../../services/platform/newId';
import { selectOwnText } from '../../services/store/textSelectors';
import { ownTextSaved } from '../../services/store/textTables';
import type { OwnText } from '../../utils/progress/textRecords';
import {
  hebrewProblem,
  isClash,
  lengthProblem,
  shelfProblem,
  storable,
  titleProblem,
  type Draft,
} from '../../utils/reader/ownText';
import { titleOf } from '../../utils/reader/title';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Screen, useScrollingColumn } from '../common/Screen';
import { goBack } from '../navigation/navigation';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { useLeaveGuard } from '../quiz/useLeaveGuard';
import { Field } from './Field';

const BLANK: Draft = { title: '', hebrew: '' };

function LeaveGuard({ onAttempt }: { onAttempt: () => void }): null {
  useLeaveGuard(onAttempt);
  useEffect(() => askBeforeClosing(), []);
  return null;
}

function TextForm({ edited }: { edited?: OwnText }): ReactElement {
  const dispatch = useAppDispatch();
  const { announce, tell } = useFeedback();
  const scrollingColumn = useScrollingColumn();
  const view = useRef<ScrollView>(null);
  const ownTexts = useAppSelector((state) => state.ownTexts);
  const stored = ownTexts.find(({ id }) => id === edited?.id);
  const first = edited ?? BLANK;
  const [title, setTitle] = useState(first.title);
  const [hebrew, setHebrew] = useState(first.hebrew);
  const [refusal, setRefusal] = useState<string>();
  const [isAskingToLeave, setAskingToLeave] = useState(false);

  // The guard is taken down first, or it would stop the way out too.
  const [exit, setExit] = useState<{ leave: () => void }>();
  useEffect(() => exit?.leave(), [exit]);
  const isChanged = title !== first.title || hebrew !== first.hebrew;
  // Where two tabs have changed the Hebrew, both versions are kept.
  const isSecond = stored !== undefined && isClash(stored, { title, hebrew }, first);
  const replaced = isSecond ? undefined : stored;
  const others = ownTexts.filter((text) => text !== replaced);
  const noRoom = replaced ? undefined : shelfProblem(others);

  const save = (): void => {
    if (exit) return;
    // A text that an earlier release took can still be renamed.
    const problem = noRoom ?? (hebrew === edited?.hebrew ? undefined : hebrewProblem(hebrew));
    const firstProblem = titleProblem(title) ?? problem;
    setRefusal(problem);
    if (firstProblem !== undefined) {
      view.current?.scrollTo({ y: 0 });
      return announce(firstProblem);
    }
    const id = edited && !isSecond ? edited.id : newId();
    const draft = storable({ title: isSecond && title === stored.title ? '' : title, hebrew }, others);
    dispatch(ownTextSaved({ id, ...draft }, edited));
    if (isSecond)
      tell(`This text was changed in another tab too. Your version is saved beside it, as “${titleOf(draft)}”.`);
    setExit({ leave: () => (id === edited?.id ? router.dismissTo(`/read/${id}`) : router.replace(`/read/${id}`)) });
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.area}>
      <Screen
        title={edited ? 'Edit text' : 'Your own text'}
        // In the header, no keyboard covers it.
        trailing={<Button testID="text-save" kind="filled" label="Save" onPress={save} style={styles.save} />}
      >
        <ScrollView
          ref={view}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[scrollingColumn, styles.form]}
        >
          <Field
            testID="text-title"
            label="Name (optional)"
            value={title}
            problem={titleProblem(title)}
            onChangeText={setTitle}
          />
          <Field
            testID="text-input"
            label="Hebrew with vowels"
            placeholder="Paste it here"
            value={hebrew}
            problem={noRoom ?? lengthProblem(hebrew) ?? refusal}
            onChangeText={(typed) => {
              setHebrew(typed);
              setRefusal(undefined);
            }}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            style={styles.hebrew}
          />
          <AppText variant="caption" color="fadedInk">
            Look for a blessing, a Torah portion or a song “with vowels” or “with nikud”. It stays on this device.
          </AppText>
        </ScrollView>
        {isChanged && !exit && <LeaveGuard onAttempt={() => setAskingToLeave(true)} />}
        {isAskingToLeave && !exit && (
          <ConfirmDialog
            title="Leave without saving?"
            message={edited ? 'Your changes will be lost.' : 'This text will be lost.'}
            cancelLabel="Keep editing"
            confirmLabel="Leave"
            onCancel={() => setAskingToLeave(false)}
            onConfirm={() => setExit({ leave: goBack })}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** Adds a text, or edits the one with `textId`. */
export function TextFormScreen({ textId }: { textId?: string }): ReactElement {
  const store = useAppStore();
  // Read once, so that what is being typed outlasts a deletion in another tab.
  const [edited] = useState(() => (textId === undefined ? undefined : selectOwnText(store.getState(), textId)));
  return textId !== undefined && !edited ? <NotFoundScreen /> : <TextForm edited={edited} />;
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  save: { marginRight: SPACE.m },
  form: { flexGrow: 1, gap: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  // A height of its own keeps a long text scrolling inside the field.
  hebrew: { height: 120, fontSize: 24, textAlignVertical: 'top' },
});
