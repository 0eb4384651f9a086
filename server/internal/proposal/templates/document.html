<!DOCTYPE html>
<html lang="fr">
<head>
<meta charset="utf-8">
<title>Étude photovoltaïque – {{.Client.Name}} – version {{.Version}}</title>
<style>{{template "style.css"}}</style>
</head>
<body>
<svg class="definitions"><defs>
{{- range .Roof.Drawings}}
<g id="{{.ID}}" stroke-linejoin="round" fill-rule="evenodd">{{range .Paths}}<path d="{{.Data}}" fill="{{.Fill}}" stroke="{{.Stroke}}"{{if .IsZone}} class="zone" fill-opacity="{{.Opacity}}"{{end}}/>{{end}}</g>
{{- end}}
</defs></svg>
{{template "cover.html" .}}
{{template "roof.html" .}}
{{template "energy.html" .}}
{{template "finance.html" .}}
{{template "assumptions.html" .}}
</body>
</html>
