import { ChatPane } from './ChatPane';

export const MessagesTab = ({ project }) => (
  <ChatPane key={project.id} projectId={project.id} />
);
