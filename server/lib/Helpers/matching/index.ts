export {findNearMiss} from './nearMiss';
export {
  type CommentText,
  compileTrigger,
  containsTrigger,
  readComment,
  type Trigger,
} from './trigger';
