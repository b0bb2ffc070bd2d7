import type {SimulatedPhone} from '../../fakes/SimulatedPhone';

const VISIBLE_UTTERANCE_COUNT = 4;

export const SpokenText = ({phone}: {phone: SimulatedPhone}) => {
  const {spokenTexts} = phone.speech;
  const {notification} = phone.backgroundTask;
  const sharedText = phone.sharedTexts.at(-1);
  return (
    <section>
      <h2>Spoken</h2>
      <ol className="speech" reversed start={spokenTexts.length}>
        {spokenTexts
          .slice(-VISIBLE_UTTERANCE_COUNT)
          .reverse()
          .map((text, index) => (
            <li key={spokenTexts.length - index}>{text}</li>
          ))}
      </ol>
      {notification && (
        <p>
          Notification: {notification.title} · {notification.text}
        </p>
      )}
      {sharedText && <p>Shared: {sharedText}</p>}
    </section>
  );
};
