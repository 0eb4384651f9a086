<?xml version="1.0" encoding="UTF-8"?>
<lot version="3">
	<reference>LOT-2027-001</reference>
	<dateCloture>2027-01-11T09:30:00Z</dateCloture>
	<demandeur>
		<raisonSociale>Énergies du Sud</raisonSociale>
		<siren>069805133</siren>
		<compteRegistre>0042OB</compteRegistre>
	</demandeur>
	<totaux>
		<nombreOperations>2</nombreOperations>
		<volumeClassique>119170</volumeClassique>
		<volumePrecarite>545400</volumePrecarite>
		<volumeTotal>664570</volumeTotal>
	</totaux>
	<operations>
		<operation>
			<raisonSocialeDemandeur>Énergies du Sud</raisonSocialeDemandeur>
			<sirenDemandeur>069805133</sirenDemandeur>
			<referenceEmmy></referenceEmmy>
			<referenceInterne>OP-00001</referenceInterne>
			<nomBeneficiaire>Lefèvre-Müller</nomBeneficiaire>
			<prenomBeneficiaire>Éric</prenomBeneficiaire>
			<adresse>12 rue des Tilleuls</adresse>
			<codePostal>01000</codePostal>
			<ville>Bourg-en-Bresse</ville>
			<volumeClassique>0</volumeClassique>
			<volumePrecarite>545400</volumePrecarite>
			<fiche>BAR-TH-171</fiche>
			<dateEngagement>2026-12-01</dateEngagement>
			<dateFacture>2027-01-04</dateFacture>
			<natureBonification>CDP</natureBonification>
			<sirenProfessionnel>012345674</sirenProfessionnel>
			<raisonSocialeProfessionnel>Soleil du Rhône</raisonSocialeProfessionnel>
			<sirenSousTraitant></sirenSousTraitant>
			<raisonSocialeSousTraitant></raisonSocialeSousTraitant>
			<natureRoleActifIncitatif>PRIME</natureRoleActifIncitatif>
			<sirenOrganismeControle></sirenOrganismeControle>
			<raisonSocialeOrganismeControle></raisonSocialeOrganismeControle>
			<siretEntreprise>01234567400015</siretEntreprise>
			<telephoneBeneficiaire>0612345678</telephoneBeneficiaire>
			<courrielBeneficiaire>eric@example.com</courrielBeneficiaire>
			<montantRoleActifIncitatif>5000.00</montantRoleActifIncitatif>
			<commentaire></commentaire>
			<coutOperation>14500.50</coutOperation>
			<montantAidesHorsCee>0.00</montantAidesHorsCee>
			<versionFiche>A78-4</versionFiche>
			<parametres>
				<parametre nom="etas">130</parametre>
				<parametre nom="heatedArea">100</parametre>
				<parametre nom="isApprovedModel">true</parametre>
			</parametres>
		</operation>
		<operation>
			<raisonSocialeDemandeur>Énergies du Sud</raisonSocialeDemandeur>
			<sirenDemandeur>069805133</sirenDemandeur>
			<referenceEmmy></referenceEmmy>
			<referenceInterne>OP-00002</referenceInterne>
			<nomBeneficiaire>Dupont &amp; Fils &lt;SARL&gt;</nomBeneficiaire>
			<prenomBeneficiaire></prenomBeneficiaire>
			<adresse>=1+1</adresse>
			<codePostal>69003</codePostal>
			<ville>Lyon 3e</ville>
			<volumeClassique>119170</volumeClassique>
			<volumePrecarite>0</volumePrecarite>
			<fiche>BAR-EN-101</fiche>
			<dateEngagement>2026-10-05</dateEngagement>
			<dateFacture>2026-11-02</dateFacture>
			<natureBonification></natureBonification>
			<sirenProfessionnel></sirenProfessionnel>
			<raisonSocialeProfessionnel></raisonSocialeProfessionnel>
			<sirenSousTraitant></sirenSousTraitant>
			<raisonSocialeSousTraitant></raisonSocialeSousTraitant>
			<natureRoleActifIncitatif></natureRoleActifIncitatif>
			<sirenOrganismeControle></sirenOrganismeControle>
			<raisonSocialeOrganismeControle></raisonSocialeOrganismeControle>
			<siretEntreprise></siretEntreprise>
			<telephoneBeneficiaire></telephoneBeneficiaire>
			<courrielBeneficiaire></courrielBeneficiaire>
			<montantRoleActifIncitatif></montantRoleActifIncitatif>
			<commentaire></commentaire>
			<coutOperation></coutOperation>
			<montantAidesHorsCee></montantAidesHorsCee>
			<versionFiche>A64-6</versionFiche>
			<parametres></parametres>
		</operation>
	</operations>
</lot>