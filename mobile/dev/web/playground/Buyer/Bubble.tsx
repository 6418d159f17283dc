import type {ChatMessage} from '@replywren/contract/dev/playground';
import type {ReactElement} from 'react';
import styles from './Messages.module.css';

interface BubbleProps {
  message: ChatMessage;
  onTap: () => void;
}

export const Bubble = ({
  message: {fromShop, text, button},
  onTap,
}: BubbleProps): ReactElement => (
  <article
    aria-label={fromShop ? 'From the shop' : 'From the visitor'}
    className={fromShop ? styles.bubble : styles.ownBubble}>
    <p dir="auto">{text}</p>
    {button &&
      (button.url === null ? (
        <button onClick={onTap}>{button.label}</button>
      ) : (
        <a href={button.url} target="_blank" rel="noreferrer">
          {button.label}
        </a>
      ))}
  </article>
);
