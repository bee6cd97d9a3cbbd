function isShortcut(event: KeyboardEvent): boolean {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isTyping = document.activeElement?.matches('input, textarea');
  const isSheetOpen = document.querySelector('[aria-modal=true]') !== null;
  return !hasModifier && !isTyping && (!isSheetOpen || event.key === 'Escape');
}

export function subscribeToKeys(listener: (key: string) => boolean): () => void {
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (isShortcut(event) && listener(event.key)) {
      event.preventDefault();
    }
  };
  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
}
