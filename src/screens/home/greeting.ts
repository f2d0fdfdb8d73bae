function partOfDay(hour: number): string {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function greeting(displayName: string, hour: number): string {
  const [firstName] = displayName.split(' ');
  const words = `Good ${partOfDay(hour)}`;
  return firstName ? `${words}, ${firstName}` : words;
}
