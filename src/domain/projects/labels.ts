interface ClientName {
  clientName: string;
  clientFirstName?: string | null;
}

export function getClientFullName({ clientName, clientFirstName }: ClientName): string {
  return clientFirstName ? `${clientFirstName} ${clientName}` : clientName;
}

export function getProjectLocality(project: { postcode: string; city?: string | null }): string {
  return project.city ? `${project.postcode} ${project.city}` : project.postcode;
}
