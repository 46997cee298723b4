export type StepName = 'signIn' | 'register' | 'askForMail' | 'enterCode';

export interface StepProps {
  /** What was typed at an earlier step. */
  email: string;
  goTo: (step: StepName, email: string) => void;
}
